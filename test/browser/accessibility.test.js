import { setUpPreview } from './setUpPreview';

const openApp = setUpPreview();

const MIN_TARGET_SIZE = 48;

const readControls = (elements) =>
  elements.map((element) => {
    const { width, height } = element.getBoundingClientRect();
    // Icons are private-use characters.
    const name = element.getAttribute('aria-label') ?? element.innerText.replace(/\p{Private_Use}/gu, '').trim();
    const hasState =
      element.role === 'button' || element.hasAttribute('aria-checked') || element.hasAttribute('aria-selected');
    return { name, hasState, size: Math.round(Math.min(width, height)) };
  });

test.each([
  '/',
  '/panchang/2027-01-15',
  '/prayers',
  '/prayers/list?groupId=aarti',
  '/prayers/list?deityId=shiv',
  '/prayer/shiv-aarti',
  '/search',
  '/player',
  '/festivals',
  '/festival/diwali',
  '/collections',
  '/downloads',
  '/settings',
  '/settings/city',
  '/settings/deity',
])('every control at %s has a name, a state and a 48 dp target', async (path) => {
  const app = await openApp({ path, stored: { playback: { queue: ['shiv-aarti'] } } });
  await app.getControl(/^Play$/).waitFor();

  const controls = await app.page
    .locator('[role="button"], [role="radio"], [role="tab"], [role="switch"], [role="checkbox"]')
    .filter({ visible: true })
    .evaluateAll(readControls);

  expect(controls.length).toBeGreaterThan(3);
  expect(controls.filter(({ name, hasState, size }) => name === '' || !hasState || size < MIN_TARGET_SIZE)).toEqual([]);
});
