import { screen } from '@testing-library/react-native';
import { setStringAsync } from 'expo-clipboard';

import { advanceTime, backgroundApp, pressControl, renderApp, restartApp } from '../support/renderApp';
import { goBack, openPrayer } from '../support/userSteps';

const FIRST_SHLOKA = /कर्मण्येवाधिकारस्ते/;
const MINUTE_MS = 60_000;

const renderInVaranasi = (localTime) => renderApp({ now: `${localTime}+05:30`, settings: { cityId: 'varanasi' } });

describe('the Panchang card', () => {
  test('moves to the next tithi at its boundary, and keeps the sunrise tithi as its title', async () => {
    await renderInVaranasi('2027-01-11T09:28:00');
    await advanceTime(2 * MINUTE_MS);
    expect(screen.getByText('Chaturthi')).toBeVisible();
    expect(screen.getByText('Pausha Shukla Tritiya')).toBeVisible();
  });

  test("shows the previous day's nakshatra while it lasts before sunrise", async () => {
    await renderInVaranasi('2026-01-16T05:00:00');
    expect(screen.getByText('Jyeshtha')).toBeVisible();
  });

  test('changes its date at IST midnight', async () => {
    await renderInVaranasi('2027-01-11T23:59:30');
    await advanceTime(MINUTE_MS);
    expect(screen.getByText('Tuesday, 12 January · Varanasi')).toBeVisible();
  });

  test('refreshes on return to the foreground', async () => {
    await renderInVaranasi('2027-01-11T07:30:00');
    await backgroundApp(60 * MINUTE_MS);
    expect(screen.getByText('Rahu Kaal · Now')).toBeVisible();
  });

  test('leads to the Panchang', async () => {
    await renderApp();
    await pressControl(/Tithi now/);
    expect(screen.getByText('Share this day')).toBeVisible();
  });

  test('shows before the database has opened', async () => {
    await renderApp({ openDatabase: () => new Promise(() => {}) });
    expect(screen.getByText('Pausha Shukla Tritiya')).toBeVisible();
  });
});

describe('the Daily Shloka', () => {
  test('is copied by a tap', async () => {
    await renderApp();
    await pressControl(/Daily Shloka/);
    expect(setStringAsync).toHaveBeenLastCalledWith(expect.stringMatching(/^कर्मण्येव.*Bhagavad Gita 2\.47$/s));
  });

  test('advances on a cold start', async () => {
    await restartApp(await renderApp());
    expect(screen.queryByText(FIRST_SHLOKA)).toBeNull();
  });

  test('stays after exactly 30 minutes in the background', async () => {
    await renderApp();
    await backgroundApp(30 * MINUTE_MS);
    expect(screen.getByText(FIRST_SHLOKA)).toBeVisible();
  });

  test('wraps to the first after the last', async () => {
    await renderApp({ settings: { lastShlokaId: 108 } });
    expect(screen.getByText(FIRST_SHLOKA)).toBeVisible();
  });
});

test('a festival is "today" until IST midnight', async () => {
  await renderInVaranasi('2027-01-15T23:59:00');
  expect(screen.getByRole('button', { name: /Festival today/ })).toHaveTextContent(/Makar Sankranti/);

  await advanceTime(2 * MINUTE_MS);

  expect(screen.getByRole('button', { name: /Next festival/ })).toHaveTextContent(/In 21 days.*Mauni Amavasya/);
});

test('an opened prayer appears under Recently read', async () => {
  await renderApp();
  await openPrayer('Lingashtakam');
  await goBack(2);
  expect(screen.getByText('Recently read')).toBeVisible();
  expect(screen.getByText('Lingashtakam')).toBeVisible();
});

test("the favourite deity's prayers have a row", async () => {
  await renderApp({ settings: { favouriteDeityId: 'tulsi' } });
  expect(screen.getByText('Your favourite · Tulsi')).toBeVisible();
  expect(screen.getByText('Tulsi Aarti')).toBeVisible();
});
