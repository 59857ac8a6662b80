import { startStandInHost } from '../../dev/host';

/** Runs a stand-in host for the test file, with default switches and an empty request log for each test. */
export function setUpStandInHost() {
  const host = {};
  beforeAll(async () => Object.assign(host, await startStandInHost()));
  beforeEach(() => {
    host.configure({});
    host.requests.length = 0;
  });
  afterAll(() => host.close());
  return host;
}

/** Returns the options of `createTestDevice` that send its requests to `host`. */
export const connectToHost = (host) => ({ fetch, config: { catalogUrl: host.url, holidayFeedUrl: host.url } });
