import { fireEvent, screen, within } from '@testing-library/react-native';

import { createJsonFetch, createNewerManifest, createPrayer } from '../support/catalogFixtures';
import { pressControl, renderApp } from '../support/renderApp';
import { goBack, openPrayer } from '../support/userSteps';

const renderSettings = (options) => renderApp({ url: 'nityadeep://settings', ...options });

test('the interface changes language at once', async () => {
  await renderSettings();
  fireEvent.press(within(screen.getByLabelText('App language')).getByRole('radio', { name: 'हिन्दी' }));
  expect(screen.getByRole('heading', { name: 'सेटिंग' })).toBeVisible();
});

test("the light theme also sets the system's dialogs and bars", async () => {
  const device = await renderSettings();
  await pressControl('Light', 'radio');
  expect(screen.getByRole('heading', { name: 'Settings' })).toHaveStyle({ color: '#21170A' });
  expect(device.setColorScheme).toHaveBeenLastCalledWith('light');
});

test('the favourite deity can be set to none', async () => {
  await renderSettings({ settings: { favouriteDeityId: 'ganesh' } });
  await pressControl(/Favourite deity/);
  await pressControl(/None/, 'radio');
  expect(screen.getByRole('button', { name: /Favourite deity/ })).toHaveTextContent(/None/);
});

test('clearing the history empties Recently read', async () => {
  await renderApp();
  await openPrayer('Lingashtakam');
  await goBack(2);
  await pressControl('Settings');

  await pressControl('Clear history');
  await pressControl('Clear');
  await goBack();

  expect(screen.queryByText('Recently read')).toBeNull();
});

describe('Check for new prayers', () => {
  test('reports an added prayer', async () => {
    const fetch = jest.fn().mockRejectedValue(new Error('Unreachable'));
    await renderSettings({ fetch });
    fetch.mockImplementation(createJsonFetch(createNewerManifest({ prayers: [createPrayer()] })));

    await pressControl(/Check for new prayers/);

    expect(screen.getByText('1 new prayer added')).toBeVisible();
  });

  test.each([
    ['Your library is up to date', { fetch: createJsonFetch({ version: 1, prayers: [] }) }],
    ['Could not check. Try again later.', {}],
    ['You are offline. Connect and try again.', { isOnline: false }],
  ])('says "%s" after the manual check only', async (message, options) => {
    await renderSettings(options);
    expect(screen.queryByText(message)).toBeNull();

    await pressControl(/Check for new prayers/);

    expect(screen.getByText(message)).toBeVisible();
  });
});
