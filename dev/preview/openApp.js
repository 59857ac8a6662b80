import { i18n } from '../../src/i18n';

const DEFAULT_NOW = '2027-01-11T07:30:00+05:30';

/** The first request for a recitation waits for its synthesis. */
const ACTION_TIMEOUT_MS = 60_000;

/**
 * Opens `path` in a fresh browser profile whose clock starts at `now`. `settings` are stored on top of
 * `{ onboarded: true }`, `stored` holds other AsyncStorage records, and `prepare(page)` runs before the app loads.
 */
export async function openApp(preview, options = {}) {
  const { path = '/', now = DEFAULT_NOW, settings, stored, prepare, ...contextOptions } = options;
  const records = Object.entries({ settings: { onboarded: true, ...settings }, ...stored });
  // In a browser, AsyncStorage is localStorage.
  const localStorage = records.map(([name, record]) => ({ name, value: JSON.stringify(record) }));
  const context = await preview.browser.newContext({
    viewport: { width: 390, height: 844 },
    timezoneId: 'Asia/Kolkata',
    permissions: ['clipboard-read', 'clipboard-write'],
    storageState: { cookies: [], origins: [{ origin: preview.url, localStorage }] },
    ...contextOptions,
  });
  context.setDefaultTimeout(ACTION_TIMEOUT_MS);
  await context.clock.setSystemTime(new Date(now));

  const page = await context.newPage();
  const errors = [];
  page.on('pageerror', (error) => errors.push(error.message));
  await prepare?.(page);
  await page.goto(preview.url + path);

  const getControl = (name, role = 'button') => page.getByRole(role, { name }).filter({ visible: true }).last();
  const getText = (text) => page.getByText(text).filter({ visible: true }).first();
  return {
    page,
    /** Messages of uncaught exceptions. */
    errors,
    t: i18n.getFixedT(settings?.language ?? 'en'),
    getControl,
    getText,
    pressControl: (name, role) => getControl(name, role).click(),
    waitForText: (text) => getText(text).waitFor(),
    typeText: (label, text) => page.getByRole('textbox', { name: label }).fill(text),
    close: () => context.close(),
  };
}
