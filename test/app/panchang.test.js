import { act, screen } from '@testing-library/react-native';
import { State } from 'react-native-gesture-handler';
import { fireGestureHandler, getByGestureTestId } from 'react-native-gesture-handler/jest-utils';

import { advanceTime, pressControl, renderApp, restartApp, typeText } from '../support/renderApp';

const renderPanchang = ({ date = '', settings, ...options } = {}) =>
  renderApp({ url: `nityadeep://panchang/${date}`, settings: { cityId: 'varanasi', ...settings }, ...options });

const getRow = (label) => screen.getByRole('button', { name: new RegExp(`^${label}`) });

async function swipeDay(translationX) {
  act(() =>
    fireGestureHandler(getByGestureTestId('day-swipe'), [
      { state: State.BEGAN },
      { state: State.ACTIVE, translationX },
      { state: State.END, translationX },
    ]),
  );
  await advanceTime(100);
}

describe('the day', () => {
  test('shows an end after midnight with its date', async () => {
    await renderPanchang({ date: '2026-01-15' });
    expect(getRow('Nakshatra')).toHaveTextContent(/Jyeshtha.*until 5:48 AM, 16 Jan/);
  });

  test('lists all three tithis when one touches no sunrise', async () => {
    await renderPanchang({ now: '2018-12-19T07:15:00+05:30', settings: { cityId: 'new-delhi' } });
    expect(getRow('Tithi')).toHaveTextContent(/Ekadashi.*7:35 AM.*Dwadashi.*6:26 AM, 20 Dec.*Trayodashi/);
  });

  test('names what follows an element that outlasts the day', async () => {
    await renderPanchang({ date: '2026-07-22' });
    expect(getRow('Tithi')).toHaveTextContent(/then Shukla Dashami/);
  });

  test('has no Abhijit Muhurat on a Wednesday', async () => {
    await renderPanchang({ date: '2027-01-13' });
    expect(getRow('Abhijit')).toHaveTextContent(/Not on Wednesdays/);
  });

  test('says so when the Moon does not rise', async () => {
    await renderPanchang({ date: '2027-01-07' });
    expect(getRow('Moonrise')).toHaveTextContent(/None/);
  });

  test('marks the window that is in force', async () => {
    await renderPanchang({ now: '2027-01-11T08:30:00+05:30' });
    expect(screen.getByText('Rahu Kaal · Now')).toBeVisible();
  });

  test('opens on the night Choghadiya after sunset', async () => {
    await renderPanchang({ now: '2027-01-11T18:00:00+05:30' });
    expect(screen.getByLabelText(/^Char, neutral, 5:26 – 7:06 PM, Now$/)).toBeVisible();
  });

  test.each([
    ['purnimanta', 'Kartika Krishna Pratipada'],
    ['amanta', 'Ashwina Krishna Pratipada'],
  ])('names the month by the %s reckoning', async (monthReckoning, expectedTitle) => {
    await renderPanchang({ now: '2024-10-18T09:00:00+05:30', settings: { monthReckoning } });
    expect(screen.getByRole('heading', { name: expectedTitle })).toBeVisible();
  });

  test('names an adhika month in Hindi', async () => {
    await renderPanchang({ date: '2026-06-10', settings: { language: 'hi' } });
    expect(screen.getByRole('heading', { name: 'अधिक ज्येष्ठ कृष्ण दशमी' })).toBeVisible();
  });

  test('gives the timeline a text equivalent', async () => {
    await renderPanchang();
    expect(screen.getByLabelText(/^Timeline from sunrise at 6:45 AM.*Rahu Kaal 8:06 – 9:26 AM/)).toBeVisible();
  });

  test('explains a term when it is tapped', async () => {
    await renderPanchang();
    await pressControl(/^Karana/);
    expect(screen.getByText(/A karana is half of a tithi/)).toBeOnTheScreen();
  });

  test('is shared as text', async () => {
    const device = await renderPanchang();
    await pressControl('Share this day');
    expect(device.shareText).toHaveBeenCalledWith(
      expect.stringMatching(
        /^Monday, 11 January 2027 · Varanasi\n.*Tithi: Shukla Tritiya until 9:29\sAM.*Times in IST/s,
      ),
    );
  });

  test('leads to the previous day before sunrise', async () => {
    await renderPanchang({ now: '2027-01-12T04:00:00+05:30' });
    await pressControl('Show');
    expect(screen.getByText('11 January 2027')).toBeVisible();
  });
});

describe('choosing a date', () => {
  test('by the week strip', async () => {
    await renderPanchang();
    await pressControl('Friday, 15 January, Makar Sankranti', 'radio');
    expect(screen.getByText('15 January 2027')).toBeVisible();
  });

  test.each([
    [-100, '12 January 2027'],
    [100, '10 January 2027'],
    [-30, '11 January 2027'],
  ])('by a swipe of %i dp', async (translationX, expectedDate) => {
    await renderPanchang();
    await swipeDay(translationX);
    expect(screen.getByText(expectedDate)).toBeVisible();
  });

  test('by the month view, which names each tithi', async () => {
    await renderPanchang();
    await pressControl(/^Month view/);
    await pressControl('Friday, 22 January, Purnima', 'radio');
    expect(screen.getByRole('heading', { name: 'Pausha Purnima' })).toBeVisible();
  });

  test('by the picker, which is limited to a year each way', async () => {
    const device = await renderPanchang();
    await pressControl('Choose a date');
    expect(device.DatePicker.mock.lastCall[0]).toMatchObject({ minDate: '2026-01-11', maxDate: '2028-01-11' });
  });

  test('stops at the limit', async () => {
    await renderPanchang({ date: '2028-01-11' });
    await swipeDay(-100);
    expect(screen.getByText('11 January 2028')).toBeVisible();
  });

  test('returns with Today', async () => {
    await renderPanchang({ date: '2027-06-01' });
    await pressControl('Today');
    expect(screen.getByText('11 January 2027')).toBeVisible();
  });

  test('shows today for an impossible date in a link', async () => {
    await renderPanchang({ date: '2027-02-30' });
    expect(screen.getByText('11 January 2027')).toBeVisible();
  });
});

test('a city found by its old name is still chosen after a restart', async () => {
  const device = await renderApp({ url: 'nityadeep://panchang' });
  await pressControl('New Delhi, change city');
  await typeText('Search city or state', 'banaras');
  await pressControl(/^Varanasi/, 'radio');

  await restartApp(device);

  expect(screen.getByText('Monday, 11 January · Varanasi')).toBeVisible();
});
