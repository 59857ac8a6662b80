import { act, screen } from '@testing-library/react-native';
import { useKeepAwake } from 'expo-keep-awake';

import { createJsonFetch, createNewerManifest, createPrayer, findBundledPrayer } from '../support/catalogFixtures';
import { advanceTime, openTab, pressControl, renderApp, typeText } from '../support/renderApp';
import { listPrayerTitles, searchFor } from '../support/userSteps';

const renderChalisa = (options) => renderApp({ url: 'nityadeep://prayer/hanuman-chalisa', ...options });

describe('a category list', () => {
  test('is filtered by a deity chip', async () => {
    await renderApp({ url: 'nityadeep://prayers/list?groupId=chalisa', settings: { script: 'english' } });
    await pressControl('Shiva', 'radio');
    expect(listPrayerTitles()).toEqual(['Shiv Chalisa']);
  });

  test('is in Devanagari order for Hindi titles', async () => {
    await renderApp({ url: 'nityadeep://prayers/list?groupId=chalisa' });
    const deityNames = listPrayerTitles().map((title) => title.split(' ')[1]);
    expect(deityNames).toEqual(['कृष्ण', 'गणेश', 'दुर्गा', 'राम', 'लक्ष्मी', 'शनि', 'शिव', 'हनुमान']);
  });
});

test("a deity's page lists that deity's prayers", async () => {
  await renderApp({ settings: { script: 'english' } });
  await openTab('Prayers');
  await pressControl('Shani');
  expect(listPrayerTitles()).toEqual(['Shani Aarti', 'Shani Chalisa', 'Shani Mantra']);
});

describe('search', () => {
  test('waits for a pause of 250 ms', async () => {
    await renderApp({ url: 'nityadeep://search' });
    await typeText('Prayer, deity or first line', 'tulsi aarti');
    await advanceTime(249);
    expect(listPrayerTitles()).toEqual([]);

    await advanceTime(1);

    expect(listPrayerTitles()[0]).toBe('तुलसी आरती');
  });

  test('says when nothing matches', async () => {
    await renderApp({ url: 'nityadeep://search' });
    await searchFor('%');
    expect(screen.getByText('No prayers match')).toBeVisible();
  });
});

describe('the reader', () => {
  test('switches script', async () => {
    await renderChalisa();
    await pressControl('Roman', 'radio');
    expect(screen.getByText(/Jai Hanuman gyan gun sagar/)).toBeVisible();
  });

  test('offers only the scripts that the prayer has', async () => {
    const fetch = createJsonFetch(createNewerManifest({ prayers: [createPrayer()] }));
    await renderApp({ url: 'nityadeep://prayer/ram-dhun', fetch });
    expect(screen.getAllByRole('radio')).toHaveLength(1);
  });

  test('shows the meaning under each verse on request', async () => {
    await renderChalisa();
    await pressControl('Meaning', 'switch');
    expect(screen.getByText(/ocean of wisdom/)).toBeVisible();
  });

  test('cannot grow past the largest size', async () => {
    await renderChalisa({ settings: { fontScale: 2 } });
    expect(screen.getByRole('button', { name: 'Larger text' })).toBeDisabled();
  });

  test('keeps the screen awake', async () => {
    useKeepAwake.mockClear();
    await renderChalisa();
    expect(useKeepAwake).toHaveBeenCalled();
  });

  test('highlights the verse being recited', async () => {
    const device = await renderChalisa();
    await pressControl(/^Play ·/);

    act(() => device.player.advanceTo(findBundledPrayer('hanuman-chalisa').verseStartsSec[2] + 1));

    expect(screen.getByRole('button', { selected: true })).toHaveTextContent(/जय हनुमान ज्ञान गुन सागर/);
  });

  test('seeks to a verse that is tapped', async () => {
    const device = await renderChalisa();
    await pressControl(/^Play ·/);

    await pressControl(/जय हनुमान ज्ञान गुन सागर/);

    expect(device.player.audio.currentTime).toBe(findBundledPrayer('hanuman-chalisa').verseStartsSec[2]);
  });
});
