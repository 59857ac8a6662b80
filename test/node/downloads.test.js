import { createStreamingAudioFiles } from '../../dev/streamingAudioFiles';
import { createDatabase } from '../../src/db/database';
import { createDownloadsStore } from '../../src/stores/downloadsStore';
import { createNoticeStore } from '../../src/stores/noticeStore';
import { createStore } from 'zustand';
import { createPrayer } from '../support/catalogFixtures';
import { connectToHost, setUpStandInHost } from '../support/standInHost';
import { flushPromises, waitForState } from '../support/startStores';
import { createTestDevice } from '../support/testDevice';

const PRAYER_ID = 'ram-dhun';

const host = setUpStandInHost();
let sampleBytes;

beforeAll(async () => {
  sampleBytes = Buffer.from(await (await fetch(`${host.url}/catalog/audio/sample.mp3`)).arrayBuffer());
});

const createLibrary = (changes) => ({
  prayersById: new Map([
    [PRAYER_ID, createPrayer({ audioPath: 'audio/sample.mp3', audioBytes: sampleBytes.length, ...changes })],
  ]),
});

function createDevice({ freeBytes = 1e9, ...options } = {}) {
  const blobs = new Map();
  const audioFiles = createStreamingAudioFiles({ blobs, getFreeBytes: async () => freeBytes });
  return { ...createTestDevice({ ...connectToHost(host), audioFiles, ...options }), blobs };
}

/** Starts the downloads of `device`, as at a launch. */
async function startDownloads(device = createDevice(), timing) {
  const libraryStore = createStore(() => createLibrary());
  const noticeStore = createNoticeStore();
  const store = createDownloadsStore({
    ...device,
    database: createDatabase(device.openDatabase),
    libraryStore,
    noticeStore,
    timing: { retryDelaysMs: [0, 0, 0], stallTimeoutMs: 60_000, ...timing },
  });
  await store.getState().load();
  const getDownload = () => store.getState().downloadsByPrayerId[PRAYER_ID];
  const waitUntilEnded = () => waitForState(store, () => ['done', 'failed'].includes(getDownload()?.state));
  const requestDownload = () => store.getState().downloadPrayers([PRAYER_ID]);
  return {
    device,
    store,
    libraryStore,
    noticeStore,
    getDownload,
    waitUntilEnded,
    requestDownload,
    downloadToEnd: () => requestDownload().then(waitUntilEnded),
    readFile: async () => Buffer.from(await device.blobs.get(getDownload().fileName).arrayBuffer()),
  };
}

test('a download stores the whole file', async () => {
  const { downloadToEnd, getDownload, readFile } = await startDownloads();
  await downloadToEnd();
  expect(getDownload()).toMatchObject({ state: 'done', bytes: sampleBytes.length });
  expect(await readFile()).toEqual(sampleBytes);
});

test('a dropped connection is resumed where it stopped', async () => {
  const { downloadToEnd, readFile } = await startDownloads();
  host.configure({ dropAfterBytes: 4000, faultCount: 1 });
  await downloadToEnd();
  expect(host.requests.map(({ headers }) => headers.range)).toEqual([undefined, 'bytes=4000-']);
  expect(await readFile()).toEqual(sampleBytes);
});

test.each([
  [3, 'done'],
  [4, 'failed'],
])('after %i server errors the download is %s', async (faultCount, expectedState) => {
  const { downloadToEnd, getDownload } = await startDownloads();
  host.configure({ status: 500, faultCount });
  await downloadToEnd();
  expect([getDownload().state, host.requests.length]).toEqual([expectedState, 4]);
});

test('a page served in place of the audio is not kept', async () => {
  const { device, downloadToEnd, getDownload } = await startDownloads();
  host.configure({ body: '<!doctype html><title>Sign in to Wi-Fi</title>' });
  await downloadToEnd();
  expect([getDownload().state, device.blobs.size]).toEqual(['failed', 0]);
});

test('a transfer that stalls every time fails', async () => {
  const { downloadToEnd, getDownload } = await startDownloads(createDevice(), { stallTimeoutMs: 50 });
  host.configure({ bodyDelayMs: 120_000 });
  await downloadToEnd();
  expect(getDownload().state).toBe('failed');
});

test('under 50 MB free, a download is refused with a message', async () => {
  const { requestDownload, getDownload, noticeStore } = await startDownloads(createDevice({ freeBytes: 49_999_999 }));
  await requestDownload();
  expect(getDownload()).toBeUndefined();
  expect(noticeStore.getState().notice.messageKey).toBe('downloads.lowStorage');
});

test('a download that is requested offline waits for the network', async () => {
  const { device, requestDownload, waitUntilEnded, getDownload } = await startDownloads(
    createDevice({ isOnline: false }),
  );
  await requestDownload();
  await flushPromises();
  expect([getDownload().state, host.requests.length]).toEqual(['queued', 0]);

  device.network.setOnline(true);
  await waitUntilEnded();

  expect(getDownload().state).toBe('done');
});

test('requesting a download twice fetches it once', async () => {
  const { requestDownload, downloadToEnd } = await startDownloads();
  await Promise.all([requestDownload(), downloadToEnd()]);
  expect(host.requests).toHaveLength(1);
});

test('removing a running download leaves no record and no file', async () => {
  const { device, store, requestDownload } = await startDownloads();
  host.configure({ bodyDelayMs: 120_000 });
  await requestDownload();
  await waitForState(store, ({ progressByPrayerId }) => progressByPrayerId[PRAYER_ID] > 0);

  await store.getState().removeDownloads([PRAYER_ID]);
  await flushPromises();

  expect([(await startDownloads(device)).getDownload(), device.blobs.size]).toEqual([undefined, 0]);
});

describe('at the next launch', () => {
  test('a download that was stopped in the middle is completed', async () => {
    const device = createDevice();
    const stoppedApp = await startDownloads({
      ...device,
      network: { ...device.network, isOnline: async () => device.blobs.size === 0 },
    });
    host.configure({ dropAfterBytes: 4000, faultCount: 1 });
    await stoppedApp.requestDownload();

    while (device.blobs.size === 0) await flushPromises();

    const { waitUntilEnded, readFile } = await startDownloads(device);
    await waitUntilEnded();

    expect(await readFile()).toEqual(sampleBytes);
  });

  test('a missing file is no longer shown as saved', async () => {
    const { device, downloadToEnd } = await startDownloads();
    await downloadToEnd();
    device.blobs.clear();
    expect((await startDownloads(device)).getDownload()).toBeUndefined();
  });
});

describe('when the catalog changes', () => {
  test('the old file is not played with the new recording', async () => {
    const { store, downloadToEnd } = await startDownloads();
    await downloadToEnd();
    const changedPrayer = createLibrary({ audioPath: 'audio/other.mp3' }).prayersById.get(PRAYER_ID);
    expect(store.getState().getFileUri(changedPrayer)).toBeNull();
  });

  test('a replaced recording is fetched in place of the old file', async () => {
    const { device, store, libraryStore, downloadToEnd, getDownload } = await startDownloads();
    await downloadToEnd();
    host.configure({ body: 'new recording' });

    libraryStore.setState(createLibrary({ audioPath: 'audio/other.mp3', audioBytes: 13 }));
    await waitForState(store, () => getDownload()?.bytes === 13);

    expect([...device.blobs.keys()]).toEqual(['ram-dhun.other.mp3']);
  });

  test("a removed prayer's file is deleted", async () => {
    const { device, libraryStore, downloadToEnd, getDownload } = await startDownloads();
    await downloadToEnd();
    libraryStore.setState({ prayersById: new Map() });
    await flushPromises();
    expect([getDownload(), device.blobs.size]).toEqual([undefined, 0]);
  });
});
