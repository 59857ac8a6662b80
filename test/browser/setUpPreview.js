import { openApp } from '../../dev/preview/openApp';
import { startPreview } from '../../dev/preview/startPreview';

/** Runs the preview for the test file. Returns `openApp` for it; an uncaught exception in a page fails its test. */
export function setUpPreview() {
  let preview;
  const openedApps = [];

  beforeAll(async () => {
    preview = await startPreview();
  });

  afterEach(async () => {
    const apps = openedApps.splice(0);
    await Promise.all(apps.map((app) => app.close()));
    expect(apps.flatMap(({ errors }) => errors)).toEqual([]);
  });

  afterAll(() => preview?.close());

  return async function openTestApp(options) {
    const app = await openApp(preview, options);
    openedApps.push(app);
    return { ...app, appUrl: preview.url, hostUrl: `http://localhost:${preview.host.port}` };
  };
}

/** From the Collections tab: creates a collection of the prayers with these English titles, and stays on it. */
export async function createCollection(app, name, prayerTitles) {
  await app.pressControl('Create collection');
  await app.typeText('Name', name);
  await app.pressControl('Save');
  await app.pressControl('Choose prayers');
  for (const title of prayerTitles) {
    await app.typeText('Prayer, deity or first line', title);
    await app.page.waitForFunction(() => document.querySelectorAll('[role="checkbox"]').length < 8);
    await app.pressControl(new RegExp(`^${title}`), 'checkbox');
  }
  await app.pressControl('Done');
}
