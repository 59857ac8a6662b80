import { checkManifest } from './checkManifest';

test('a manifest over 10 MB is refused', () => {
  const catalog = { version: 1, prayers: [], padding: 'x'.repeat(10_000_000) };

  expect(() => checkManifest(catalog)).toThrow('expected at most 10000000 bytes, received 10000039');
});
