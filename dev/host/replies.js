import { setTimeout as sleep } from 'node:timers/promises';

// A reply is { status, headers, body }, with body a Buffer.

export const createEmptyReply = (status) => ({ status, headers: {}, body: Buffer.alloc(0) });

export function createJsonReply(json, status = 200) {
  return { status, headers: { 'Content-Type': 'application/json' }, body: Buffer.from(json) };
}

/** Serves the first range of the request's Range header, or all of mp3 if there is no valid one. */
export function createAudioReply(mp3, request) {
  const headers = { 'Content-Type': 'audio/mpeg', 'Accept-Ranges': 'bytes' };
  const ranges = request.range(mp3.length);
  const isUnsatisfiable = ranges === -1;
  if (isUnsatisfiable) return { ...createEmptyReply(416), headers: { 'Content-Range': `bytes */${mp3.length}` } };
  if (!Array.isArray(ranges)) return { status: 200, headers, body: mp3 };
  const [{ start, end }] = ranges;
  return {
    status: 206,
    headers: { ...headers, 'Content-Range': `bytes ${start}-${end}/${mp3.length}` },
    body: mp3.subarray(start, end + 1),
  };
}

/** Returns the reply that the status and body switches dictate, or null if neither is set. */
export function createOverrideReply({ status, body }) {
  if (typeof body === 'string') return createJsonReply(body, status ?? 200);
  return status ? createEmptyReply(status) : null;
}

/**
 * Sends reply with the faults in switches. The body stalls and drops at dropAfterBytes if that is inside it,
 * and otherwise stalls at its midpoint. Aborting signal ends any delay.
 */
export async function sendReply(response, { status, headers, body }, switches, signal) {
  const { delayMs, bodyDelayMs, dropAfterBytes } = switches;
  const isDropped = (dropAfterBytes ?? Infinity) < body.length;
  const splitOffset = isDropped ? dropAfterBytes : Math.floor(body.length / 2);

  if (delayMs) await sleep(delayMs, null, { signal });
  response.writeHead(status, { ...headers, 'Content-Length': body.length, 'Cache-Control': 'no-store' });
  await new Promise((resolve) => response.write(body.subarray(0, splitOffset), resolve));
  if (bodyDelayMs) await sleep(bodyDelayMs, null, { signal });
  if (isDropped) response.destroy();
  else response.end(body.subarray(splitOffset));
}
