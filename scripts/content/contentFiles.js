import fs from 'node:fs';
import path from 'node:path';
import * as v from 'valibot';
import YAML from 'yaml';
import { ContentError } from './ContentError';

function parseYamlFile(rootDirectory, filePath) {
  try {
    const source = new TextDecoder('utf-8', { fatal: true }).decode(
      fs.readFileSync(path.resolve(rootDirectory, filePath)),
    );
    // Pasted text brings no-break spaces, which YAML does not treat as white space.
    const normalizedSource = source.normalize('NFC').replaceAll('\u00a0', ' ');
    // The failsafe schema keeps every scalar a string, so that a title such as 108 needs no quotes.
    return YAML.parse(normalizedSource, { schema: 'failsafe' });
  } catch (error) {
    throw new ContentError(`${filePath}: ${error.message}`);
  }
}

/** Formats an issue's path as "verses[3].roman". Indexes start at 1, as an editor counts. */
function formatFieldPath(issue) {
  const segments = (issue.path ?? []).map(({ key }) => (typeof key === 'number' ? `[${key + 1}]` : `.${key}`));
  return segments.join('').replace(/^\./, '') || 'document';
}

/** Returns the validated content of a YAML file, or throws a ContentError that names the file and each field. */
export function readYamlFile(rootDirectory, filePath, schema) {
  const result = v.safeParse(schema, parseYamlFile(rootDirectory, filePath), { abortPipeEarly: true });
  if (result.success) return result.output;
  const messages = result.issues.map((issue) => `${filePath}: ${formatFieldPath(issue)}: ${issue.message}`);
  throw new ContentError(messages.join('\n'));
}

/** Returns null if the file does not exist. */
export function readJsonFile(rootDirectory, filePath) {
  const absolutePath = path.resolve(rootDirectory, filePath);
  return fs.existsSync(absolutePath) ? JSON.parse(fs.readFileSync(absolutePath, 'utf8')) : null;
}

/** Returns the sorted file names of a directory, without hidden files such as .DS_Store. */
export function listFileNames(rootDirectory, directoryPath) {
  return fs
    .readdirSync(path.resolve(rootDirectory, directoryPath))
    .filter((fileName) => !fileName.startsWith('.'))
    .sort();
}
