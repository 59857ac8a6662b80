import { screen } from '@testing-library/react-native';

import { openTab, pressControl, renderApp, typeText } from '../support/renderApp';
import { createSqliteConnection } from '../support/sqliteConnection';
import { goBack } from '../support/userSteps';

const readSettings = async (device) => JSON.parse(await device.storage.getItem('settings'));

describe('first launch', () => {
  test('stores the three choices, and Hindi sets the interface too', async () => {
    const device = await renderApp({ settings: null });

    await pressControl(/Continue/);
    await typeText('शहर या राज्य खोजें', 'काशी');
    await pressControl(/^वाराणसी/, 'radio');
    await pressControl('हनुमान', 'radio');
    await pressControl('आरंभ करें');

    expect(await readSettings(device)).toMatchObject({
      onboarded: true,
      script: 'hindi',
      language: 'hi',
      cityId: 'varanasi',
      favouriteDeityId: 'hanuman',
    });
  });

  test('Skip discards a choice that was only tapped', async () => {
    const device = await renderApp({ settings: null });

    await pressControl(/Roman/, 'radio');
    for (let step = 0; step < 3; step++) await pressControl(/Skip/);

    expect(await readSettings(device)).toMatchObject({
      script: 'hindi',
      language: 'en',
      cityId: 'new-delhi',
      favouriteDeityId: null,
    });
  });

  test('continues to the link that started the app', async () => {
    await renderApp({ settings: null, url: 'nityadeep://festival/diwali' });
    for (let step = 0; step < 3; step++) await pressControl(/Skip/);
    expect(screen.getByText('Friday, 29 October 2027')).toBeVisible();
  });
});

describe('a link', () => {
  test.each([
    ['prayer/shiv-aarti', 'शिव आरती'],
    ['festival/holi', 'Holi'],
    ['panchang', 'Panchang'],
    ['prayer/unknown', 'Prayer not found'],
    ['prayer/constructor', 'Prayer not found'],
    ['festival/unknown', 'Festival not found'],
    ['collection/unknown', 'Nothing at this link'],
    ['no/such/path', 'Nothing at this link'],
  ])('to %s shows "%s"', async (path, expectedHeading) => {
    await renderApp({ url: `nityadeep://${path}` });
    expect(screen.getByRole('heading', { name: expectedHeading })).toBeVisible();
  });

  test('shows that the library is opening, rather than "not found"', async () => {
    await renderApp({ url: 'nityadeep://prayer/shiv-aarti', openDatabase: () => new Promise(() => {}) });
    expect(screen.getByLabelText('Opening your library')).toBeVisible();
  });

  test('has Home behind it', async () => {
    await renderApp({ url: 'nityadeep://prayer/shiv-aarti' });
    await goBack();
    expect(screen.getByText('Daily Shloka')).toBeVisible();
  });

  test('from the playback notification opens the player', async () => {
    await renderApp({ url: 'trackplayer://notification.click' });
    expect(screen.getByText('Nothing is playing')).toBeVisible();
  });
});

describe('a failure', () => {
  beforeEach(() => jest.spyOn(console, 'error').mockImplementation());
  afterEach(() => console.error.mockRestore());

  test('to open the database offers Retry, which recovers', async () => {
    const openDatabase = jest
      .fn(async () => createSqliteConnection())
      .mockRejectedValueOnce(new Error('Disk I/O error'));
    await renderApp({ openDatabase });
    expect(screen.getByText('Your library could not be opened')).toBeVisible();

    await pressControl('Retry');

    expect(screen.getByText('Good to begin with')).toBeVisible();
  });

  test('in one screen leaves the others usable', async () => {
    await renderApp({ now: '2070-01-11T07:30:00+05:30' });
    expect(screen.getByText('Something went wrong')).toBeVisible();

    await openTab('Prayers');

    expect(screen.getByText('By deity')).toBeVisible();
  });

  test('to save a setting is shown', async () => {
    const device = await renderApp({ url: 'nityadeep://settings' });
    device.storage.setItem = () => Promise.reject(new Error('Disk full'));

    await pressControl('Light', 'radio');

    expect(screen.getByText(/could not be saved/)).toBeOnTheScreen();
  });
});
