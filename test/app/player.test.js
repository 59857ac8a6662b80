import { act, fireEvent, screen } from '@testing-library/react-native';

import { AppText } from '../../src/components/AppText';
import { advanceTime, pressControl, renderApp, restartApp } from '../support/renderApp';
import { createCollection, finishTrack } from '../support/userSteps';

// Every text on screen renders through AppText, so its calls show what was rendered again.
jest.mock('../../src/components/AppText', () => ({
  AppText: jest.fn(jest.requireActual('../../src/components/AppText').AppText),
}));

const listRenderedTexts = () => AppText.mock.calls.map(([props]) => props.children);

async function renderPlayer() {
  const device = await renderApp({ settings: { script: 'english' } });
  await createCollection('Morning', ['Shiv Aarti', 'Hanuman Chalisa']);
  await pressControl('Play all');
  await pressControl(/^Open player/);
  return device;
}

test('a synthetic recitation is labelled', async () => {
  await renderPlayer();
  expect(screen.getByText('Shiva · Computer-generated recitation')).toBeVisible();
});

test('Speed changes the playback rate', async () => {
  const device = await renderPlayer();
  await pressControl('Speed: 1×');
  expect(device.player.audio.playbackRate).toBe(1.25);
});

test.each([
  ['a finger', 'slidingComplete'],
  ['a screen reader', 'valueChange'],
])('%s seeks with the slider', async (_description, eventName) => {
  const device = await renderPlayer();
  fireEvent(screen.getByLabelText('Position'), eventName, 75);
  await advanceTime();
  expect(device.player.audio.currentTime).toBe(75);
});

test('a row of the queue plays that prayer', async () => {
  const device = await renderPlayer();
  await pressControl('Queue');
  await pressControl(/^Hanuman Chalisa,/);
  expect(device.player.audio.src).toContain('hanuman-chalisa');
});

test('Read along opens the reader', async () => {
  await renderPlayer();
  await pressControl('Read along');
  expect(screen.getByRole('button', { name: 'Larger text' })).toBeVisible();
});

test('the reader moves on with the queue', async () => {
  const device = await renderPlayer();
  await pressControl('Read along');
  await finishTrack(device);
  expect(screen.getByRole('heading', { name: 'Hanuman Chalisa' })).toBeVisible();
});

test('the queue returns, paused, after a restart', async () => {
  const device = await renderPlayer();
  await pressControl('Next');

  await restartApp(device);

  expect(screen.getByText('Morning · 2 of 2')).toBeVisible();
  expect(screen.getByRole('button', { name: 'Play' })).toBeVisible();
});

test('a playback tick renders only the times again', async () => {
  const device = await renderPlayer();
  AppText.mockClear();

  act(() => device.player.advanceTo(1));

  expect(listRenderedTexts()).toEqual(['0:01', expect.stringMatching(/^\d:\d\d$/)]);
});

test('a download tick renders only its progress again', async () => {
  const device = await renderApp({ url: 'nityadeep://prayer/shiv-aarti' });
  const downloadFile = jest.spyOn(device.audioFiles, 'downloadFile').mockReturnValue(new Promise(() => {}));
  await pressControl('Download');
  AppText.mockClear();

  act(() => downloadFile.mock.lastCall[0].onProgress(5_000_000, 10_000_000));

  expect(listRenderedTexts()).toEqual(['Downloading · 50%']);
});
