import { act, screen } from '@testing-library/react-native';

import { advanceTime, openTab, pressControl, typeText } from './renderApp';

export async function searchFor(query) {
  await typeText('Prayer, deity or first line', query);
  await advanceTime(300);
}

/** From a tab with a search button. */
export async function openPrayer(title) {
  await pressControl('Search');
  await searchFor(title);
  await pressControl(new RegExp(`${title},`));
}

export async function goBack(screenCount = 1) {
  for (let index = 0; index < screenCount; index++) await pressControl('Back');
}

/** From any tab; ends on the new collection's screen. */
export async function createCollection(name, prayerTitles = []) {
  await openTab('Collections');
  await pressControl('Create collection');
  await typeText('Name', name);
  await pressControl('Save');
  if (prayerTitles.length === 0) return;
  await pressControl('Add prayers');
  for (const title of prayerTitles) {
    await searchFor(title);
    await pressControl(new RegExp(`${title},`), 'checkbox');
  }
  await pressControl('Done');
}

export async function finishTrack(device) {
  act(() => device.player.finishTrack());
  await advanceTime(100);
}

/** Returns the first title of each visible prayer row, from the top. */
export const listPrayerTitles = () =>
  screen
    .queryAllByRole('button', { name: /, Has audio/ })
    .map((row) => (row.props['aria-label'] ?? row.props.accessibilityLabel).split(',')[0]);
