import { setUpPreview } from './setUpPreview';

const openApp = setUpPreview();

async function readPanchangText(options) {
  const app = await openApp({ path: '/panchang', settings: { cityId: 'varanasi' }, ...options });
  await app.waitForText('Share this day');
  return app.page.locator('#root').innerText();
}

test("a newcomer picks Varanasi and reads today's Panchang", async () => {
  const app = await openApp({ settings: { onboarded: false } });

  await app.pressControl('Skip');
  await app.typeText('Search city or state', 'banaras');
  await app.pressControl('Varanasi', 'radio');
  await app.pressControl('Begin');
  await app.pressControl('Panchang', 'tab');

  expect(await app.getControl(/^Sunrise/).innerText()).toMatch(/6:45\sAM/);
});

test('a phone in Los Angeles, at its change to summer time, shows the same Panchang marked IST', async () => {
  const now = '2026-03-08T15:35:00+05:30';
  const expectedText = await readPanchangText({ now });

  const text = await readPanchangText({ now, timezoneId: 'America/Los_Angeles' });

  expect(text).toContain('Times in IST');
  expect(text.replace('Times in IST\n', '')).toBe(expectedText);
});

test('a phone in Toronto, where it is still the 10th, shows the IST date', async () => {
  expect(await readPanchangText({ timezoneId: 'America/Toronto' })).toContain('11 January 2027');
});

test('a swipe to the left shows the next day', async () => {
  const app = await openApp({ path: '/panchang' });
  const { y } = await app.getText('11 January 2027').boundingBox();

  await app.page.mouse.move(300, y + 40);
  await app.page.mouse.down();
  await app.page.mouse.move(100, y + 40, { steps: 10 });
  await app.page.mouse.up();

  expect(await app.getText('12 January 2027').innerText()).toBe('12 January 2027');
});
