import { rejectOnAbort } from './abortable';

/**
 * GETs `url` and resolves to its body, which is empty for status 204. Rejects on a status outside 200-299, on a body
 * over `maxBytes`, and when `timeoutMs` passes before the body is complete.
 */
export async function fetchText(fetch, url, { timeoutMs, maxBytes }) {
  const controller = new AbortController();
  const timer = setTimeout(() => controller.abort(), timeoutMs);
  const assertSize = (byteCount) => {
    if (byteCount > maxBytes) throw new RangeError(`GET ${url} exceeds maxBytes=${maxBytes}`);
  };
  try {
    const response = await fetch(url, { signal: controller.signal, credentials: 'omit' });
    if (!response.ok) throw new Error(`GET ${url} returned status ${response.status}`);
    assertSize(Number(response.headers.get('content-length')));
    if (!response.body) return '';

    const reader = response.body.getReader();
    const readChunk = () => rejectOnAbort(reader.read(), controller.signal);
    const decoder = new TextDecoder();
    let text = '';
    let byteCount = 0;
    for (let chunk = await readChunk(); !chunk.done; chunk = await readChunk()) {
      byteCount += chunk.value.length;
      assertSize(byteCount);
      text += decoder.decode(chunk.value, { stream: true });
    }
    return text + decoder.decode();
  } finally {
    clearTimeout(timer);
    // Releases the connection when the body was refused before its end.
    controller.abort();
  }
}
