import { fetchText } from './fetchText';

test('the timeout holds even if the body ignores the abort signal', async () => {
  const body = { getReader: () => ({ read: () => new Promise(() => {}) }) };
  const fetchStub = async () => ({ ok: true, headers: new Map(), body });
  await expect(fetchText(fetchStub, 'https://catalog.test', { timeoutMs: 1, maxBytes: 100 })).rejects.toThrow(
    'aborted',
  );
});

test('a body without Content-Length is refused as soon as it passes maxBytes', async () => {
  const read = jest.fn(async () => ({ done: false, value: new Uint8Array(60) }));
  const fetchStub = async () => ({ ok: true, headers: new Map(), body: { getReader: () => ({ read }) } });
  await expect(fetchText(fetchStub, 'https://catalog.test', { timeoutMs: 60_000, maxBytes: 100 })).rejects.toThrow(
    'maxBytes=100',
  );
  expect(read).toHaveBeenCalledTimes(2);
});
