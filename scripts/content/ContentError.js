/** A fault that an editor can correct. Scripts print its message without a stack trace. */
export class ContentError extends Error {
  name = 'ContentError';
}

/** Like items.map(callback), but throws one ContentError that lists the faults of every item. */
export function mapCollectingErrors(items, callback) {
  const messages = [];
  const results = items.map((item) => {
    try {
      return callback(item);
    } catch (error) {
      if (!(error instanceof ContentError)) throw error;
      messages.push(error.message);
      return null;
    }
  });
  if (messages.length > 0) throw new ContentError(messages.join('\n'));
  return results;
}

export function reportError(error) {
  console.error(error instanceof ContentError ? error.message : error);
  process.exitCode = 1;
}
