import { fireEvent, screen } from '@testing-library/react-native';

import { createJsonFetch, createNewerManifest } from '../support/catalogFixtures';
import { advanceTime, openTab, pressControl, renderApp, restartApp, typeText } from '../support/renderApp';
import { createCollection, goBack, listPrayerTitles } from '../support/userSteps';

const TITLES = ['Shiv Aarti', 'Hanuman Chalisa', 'Lingashtakam'];

async function renderMorning(options) {
  const device = await renderApp({ settings: { script: 'english' }, ...options });
  await createCollection('Morning', TITLES);
  return device;
}

async function runScreenReaderAction(title, actionName) {
  fireEvent(screen.getByRole('button', { name: new RegExp(`^${title},`) }), 'accessibilityAction', {
    nativeEvent: { actionName },
  });
  await advanceTime(100);
}

test('the empty state creates a suggested collection', async () => {
  await renderApp({ url: 'nityadeep://collections', settings: { script: 'english' } });
  await pressControl(/^Evening/);
  expect(listPrayerTitles()).toContain('Om Jai Jagdish Hare');
});

test.each([
  ['   ', 'Enter a name.'],
  ['a'.repeat(41), 'Use 40 characters or fewer.'],
  [' MORNING ', 'You already have a collection with this name.'],
])('the name "%s" is refused and stays in the field', async (name, expectedMessage) => {
  await renderApp();
  await createCollection('Morning');
  await goBack();

  await createCollection(name);

  expect(screen.getByText(expectedMessage)).toBeOnTheScreen();
  expect(screen.getByLabelText('Name').props.value).toBe(name);
});

test('a collection is renamed', async () => {
  await renderMorning();
  await pressControl('Rename collection');
  await typeText('Name', 'सुबह 🪔');
  await pressControl('Save');
  expect(screen.getByRole('heading', { name: 'सुबह 🪔' })).toBeVisible();
});

test.each([
  ['Delete', 'Make your first collection'],
  ['Cancel', 'Morning'],
])('answering %s to the delete question shows "%s"', async (answer, expectedHeading) => {
  await renderMorning();
  await pressControl('Delete collection');
  await pressControl(answer);
  expect(screen.getByRole('heading', { name: expectedHeading })).toBeVisible();
});

test('an order set with a screen reader survives a restart', async () => {
  const device = await renderMorning();
  await runScreenReaderAction('Lingashtakam', 'moveUp');

  await restartApp(device, 'nityadeep://collections');
  await pressControl(/^Morning/);

  expect(listPrayerTitles()).toEqual(['Shiv Aarti', 'Lingashtakam', 'Hanuman Chalisa']);
});

test('Undo returns a removed item to its position', async () => {
  await renderMorning();
  await runScreenReaderAction('Hanuman Chalisa', 'remove');
  expect(listPrayerTitles()).toEqual(['Shiv Aarti', 'Lingashtakam']);

  await pressControl('Undo');

  expect(listPrayerTitles()).toEqual(TITLES);
});

test('a prayer that left the catalog stays as an item that can be deleted', async () => {
  const device = await renderMorning();
  jest.setSystemTime(Date.now() + 86_400_000);
  const fetch = createJsonFetch(createNewerManifest({ removedPrayerIds: ['shiv-aarti'] }));
  await restartApp({ ...device, fetch }, 'nityadeep://collections');
  await pressControl(/^Morning/);
  expect(screen.getByText('No longer available')).toBeVisible();

  await pressControl('Remove from collection');

  expect(screen.queryByText('No longer available')).toBeNull();
});

test('the reader adds its prayer to a new collection', async () => {
  await renderApp({ url: 'nityadeep://prayer/shiv-aarti' });
  await pressControl('Add to collection');
  await pressControl('New');
  await typeText('Name', 'Monday');
  await pressControl('Save');

  await goBack();
  await openTab('Collections');

  expect(screen.getByRole('button', { name: /^Monday/ })).toHaveTextContent(/1 prayer/);
});

describe('downloads', () => {
  test('Download all ticks every row', async () => {
    await renderMorning();
    await pressControl('Download all');
    expect(screen.getAllByRole('button', { name: /Has audio, Downloaded$/ })).toHaveLength(3);
  });

  test('the Downloads screen totals the saved prayers', async () => {
    await renderMorning();
    await pressControl('Download all');
    await pressControl(/^Downloaded$/);
    expect(screen.getByText(/^3 prayers saved · \d\.\d MB$/)).toBeVisible();
  });

  test('Remove all deletes the files', async () => {
    const device = await renderMorning();
    await pressControl('Download all');
    await pressControl(/^Downloaded$/);

    await pressControl('Remove all');
    await pressControl('Remove');

    expect(screen.getByText('No downloads yet')).toBeVisible();
    expect(device.audioFiles.sizesByFileName.size).toBe(0);
  });

  test('a failed download succeeds with Retry', async () => {
    const device = await renderApp({ url: 'nityadeep://prayer/shiv-aarti' });
    const downloadFile = jest.spyOn(device.audioFiles, 'downloadFile').mockRejectedValue(new Error('HTTP 500'));
    await pressControl('Download');
    await advanceTime(10_000);
    downloadFile.mockRestore();

    await pressControl('Retry');

    expect(screen.getByRole('button', { name: 'Remove download' })).toBeVisible();
  });
});
