import fs from 'node:fs';
import path from 'node:path';
import { ContentError } from './ContentError';

const joinLines = (lines) => lines.map((line) => `  ${line}`).join(',\n');

export const formatJson = (value) => `${JSON.stringify(value, null, 2)}\n`;

/** Formats an array with one element a line, which keeps a long table's diffs readable. */
export const formatJsonRows = (rows) => `[\n${joinLines(rows.map((row) => JSON.stringify(row)))}\n]\n`;

/** Formats a Map as an object with one entry a line. */
export const formatJsonEntries = (map) =>
  `{\n${joinLines([...map].map(([key, value]) => `${JSON.stringify(key)}: ${JSON.stringify(value)}`))}\n}\n`;

/** Returns the paths in outputs (path to text) whose file differs. Git's CRLF conversion is not a difference. */
function findStalePaths(rootDirectory, outputs) {
  return Object.keys(outputs).filter((filePath) => {
    const absolutePath = path.join(rootDirectory, filePath);
    if (!fs.existsSync(absolutePath)) return true;
    return fs.readFileSync(absolutePath, 'utf8').replaceAll('\r\n', '\n') !== outputs[filePath];
  });
}

/** Writes the stale files and returns their paths. */
export function writeOutputs(rootDirectory, outputs) {
  const stalePaths = findStalePaths(rootDirectory, outputs);
  for (const filePath of stalePaths) fs.writeFileSync(path.join(rootDirectory, filePath), outputs[filePath]);
  return stalePaths;
}

export function checkOutputs(rootDirectory, outputs) {
  const messages = findStalePaths(rootDirectory, outputs).map(
    (filePath) => `${filePath} is stale; run npm run content`,
  );
  if (messages.length > 0) throw new ContentError(messages.join('\n'));
}
