import fs from 'node:fs';
import path from 'node:path';

export const formatJson = (value) => `${JSON.stringify(value, null, 2)}\n`;

/** One element a line keeps long tables short and their diffs readable. */
export const formatJsonRows = (rows) => `[\n${rows.map((row) => `  ${JSON.stringify(row)}`).join(',\n')}\n]\n`;

/** Returns the paths in outputs (path to text) whose file differs. Git's CRLF conversion is not a difference. */
export function findStalePaths(rootDirectory, outputs) {
  return Object.keys(outputs).filter((filePath) => {
    const absolutePath = path.join(rootDirectory, filePath);
    if (!fs.existsSync(absolutePath)) return true;
    return fs.readFileSync(absolutePath, 'utf8').replaceAll('\r\n', '\n') !== outputs[filePath];
  });
}
