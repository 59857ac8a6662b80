import { parseManifest } from '../../src/services/catalog/manifestSchema';
import catalog from '../../src/data/catalog.json';
import { startStandInHost } from './index';

const MANIFEST_PATH = '/catalog/manifest.json';
const SAMPLE_PATH = '/catalog/audio/sample.mp3';

let host;

const requestPath = (path, options) => fetch(host.url + path, options);
const getJson = async (path) => (await requestPath(path)).json();
const getBytes = async (path, options) => Buffer.from(await (await requestPath(path, options)).arrayBuffer());
const postSwitches = (body) => fetch(`${host.url}/switches`, { method: 'POST', body });

beforeEach(async () => {
  host = await startStandInHost();
});

afterEach(() => host.close());

describe('manifest', () => {
  test('is the bundled catalog by default', async () => {
    expect(await getJson(MANIFEST_PATH)).toEqual(catalog);
  });

  test('"newer" has the next version and one additional prayer', async () => {
    host.configure({ manifest: 'newer' });

    const manifest = parseManifest(await getJson(MANIFEST_PATH));

    expect(manifest.version).toBe(catalog.version + 1);
    expect(manifest.prayers.slice(catalog.prayers.length)).toMatchObject([{ id: 'kayena-vacha' }]);
  });

  test('can be a literal object', async () => {
    host.configure({ manifest: { version: 7, prayers: [] } });

    expect(await getJson(MANIFEST_PATH)).toEqual({ version: 7, prayers: [] });
  });
});

describe('audio', () => {
  test('has the size that the bundled catalog states', async () => {
    const prayer = catalog.prayers.find(({ id }) => id === 'gayatri-mantra');

    expect(await getBytes(`/catalog/${prayer.audioPath}`)).toHaveLength(prayer.audioBytes);
  });

  test('is served for the additional prayer', async () => {
    host.configure({ manifest: 'newer' });
    const prayer = (await getJson(MANIFEST_PATH)).prayers.at(-1);

    expect(await getBytes(`/catalog/${prayer.audioPath}`)).toHaveLength(prayer.audioBytes);
  });

  test('resumes from the offset in a Range header', async () => {
    const mp3 = await getBytes(SAMPLE_PATH);

    const response = await requestPath(SAMPLE_PATH, { headers: { Range: 'bytes=1000-' } });

    expect(response.status).toBe(206);
    expect(response.headers.get('Content-Range')).toBe(`bytes 1000-${mp3.length - 1}/${mp3.length}`);
    expect(Buffer.from(await response.arrayBuffer())).toEqual(mp3.subarray(1000));
  });

  test('answers 416 to a range beyond the file', async () => {
    expect((await requestPath(SAMPLE_PATH, { headers: { Range: 'bytes=9000000-' } })).status).toBe(416);
  });

  test('answers 404 to an outdated file name', async () => {
    expect((await requestPath('/catalog/audio/gayatri-mantra-000000000000.mp3')).status).toBe(404);
  });
});

describe('public holidays', () => {
  test('lists only the requested year', async () => {
    const records = await getJson('/api/v3/PublicHolidays/2027/IN');

    expect([records[0].date, records.at(-1).date]).toEqual(['2027-01-26', '2027-12-25']);
  });

  test('answers 204 for a year without records', async () => {
    expect((await requestPath('/api/v3/PublicHolidays/2031/IN')).status).toBe(204);
  });
});

describe('switches', () => {
  test.each([204, 404, 500])('status answers %i with an empty body', async (status) => {
    host.configure({ status });

    const response = await requestPath(MANIFEST_PATH);

    expect([response.status, await response.text()]).toEqual([status, '']);
  });

  test('body replaces the reply', async () => {
    host.configure({ body: '<html>' });

    expect(await (await requestPath(MANIFEST_PATH)).text()).toBe('<html>');
  });

  test('delayMs holds a request while a later one completes', async () => {
    host.configure({ delayMs: 600_000, faultCount: 1 });
    const sendRequest = () =>
      requestPath(SAMPLE_PATH).then(
        () => 'answered',
        () => 'disconnected',
      );
    const outcomes = [sendRequest(), sendRequest()];

    await Promise.race(outcomes);
    await host.close();

    expect((await Promise.all(outcomes)).sort()).toEqual(['answered', 'disconnected']);
  });

  test('bodyDelayMs sends the first half of the body and holds the rest', async () => {
    host.configure({ body: 'abcdef', bodyDelayMs: 600_000 });

    const { value } = await (await requestPath(MANIFEST_PATH)).body.getReader().read();

    expect(Buffer.from(value).toString()).toBe('abc');
  });

  test.each([0, 1000])('dropAfterBytes %i ends the connection after the headers', async (dropAfterBytes) => {
    host.configure({ dropAfterBytes });

    const response = await requestPath(SAMPLE_PATH);

    await expect(response.arrayBuffer()).rejects.toThrow('terminated');
  });

  test('faultCount limits the fault to the next requests', async () => {
    host.configure({ status: 500, faultCount: 2 });

    const responses = [
      await requestPath(MANIFEST_PATH),
      await requestPath(MANIFEST_PATH),
      await requestPath(MANIFEST_PATH),
    ];

    expect(responses.map(({ status }) => status)).toEqual([500, 500, 200]);
  });

  test('configure replaces the previous switches', async () => {
    host.configure({ status: 500 });

    host.configure({});

    expect((await requestPath(MANIFEST_PATH)).status).toBe(200);
  });

  test('POST /switches sets them', async () => {
    await postSwitches('{"status":503}');

    expect((await requestPath(MANIFEST_PATH)).status).toBe(503);
  });

  test('POST /switches refuses an unknown switch by name', async () => {
    const response = await postSwitches('{"delay":5}');

    expect([response.status, await response.text()]).toEqual([400, expect.stringContaining('delay')]);
  });
});

test('allows a preflight from any origin, also during a fault', async () => {
  host.configure({ status: 500 });

  const response = await requestPath(SAMPLE_PATH, { method: 'OPTIONS' });

  expect([response.status, response.headers.get('Access-Control-Allow-Origin')]).toEqual([204, '*']);
});

test('logs the method, path and headers of a request', async () => {
  await requestPath('/unknown?page=2', { headers: { Range: 'bytes=5-' } });

  expect(host.requests).toMatchObject([{ method: 'GET', path: '/unknown?page=2', headers: { range: 'bytes=5-' } }]);
});
