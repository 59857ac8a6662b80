import catalog from '../../src/data/catalog.json';

export const atIst = (localTime) => `${localTime}:00+05:30`;

/** Keeps the launch check from fetching the manifest, so that the manual check is the first. */
export const RECENT_CATALOG_CHECK = { catalogCheck: { checkedAt: Date.parse(atIst('2027-01-11T07:00')) } };

export const findPrayer = (prayerId) => catalog.prayers.find(({ id }) => id === prayerId);

export const scrollToText = (app, text) => app.getText(text).evaluate((element) => element.scrollIntoView());

/** Returns a `prepare` step that serves the next catalog version with these `changes`. */
export const serveManifest = (changes) => (page) =>
  page.route('**/manifest.json', (route) =>
    route.fulfill({ json: { version: catalog.version + 1, prayers: [], ...changes } }),
  );

/** Returns a `prepare` step that never answers the requests that match `urlPattern`. */
export const holdRequests = (urlPattern) => (page) => page.route(urlPattern, () => {});

/** Returns a `prepare` step that answers the requests that match `urlPattern` with status 500. */
export const failRequests = (urlPattern) => (page) => page.route(urlPattern, (route) => route.fulfill({ status: 500 }));

/** Navigates as a link would, without reloading the page. */
export const openPath = (app, path) =>
  app.page.evaluate((nextPath) => {
    window.history.pushState({}, '', nextPath);
    window.dispatchEvent(new PopStateEvent('popstate'));
  }, path);
