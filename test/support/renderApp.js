import { act, fireEvent, render, screen } from '@testing-library/react-native';
import { AppState, Linking } from 'react-native';

import { App } from '../../src/App';
import { createTestDevice, restartDevice } from './testDevice';

/** Monday, 11 January 2027, 7:30 AM IST. */
const DEFAULT_NOW = '2027-01-11T07:30:00+05:30';

/** Advances the fake clock, running the timers and promises that fall due. */
export const advanceTime = (durationMs = 0) => act(() => jest.advanceTimersByTimeAsync(durationMs));

async function mountApp(device, url) {
  jest.spyOn(Linking, 'getInitialURL').mockResolvedValue(url ?? null);
  AppState.addEventListener.mockClear();
  render(<App adapters={device} />);
  await advanceTime(100);
  await advanceTime(100);
  return device;
}

/** Starts the whole app at `now` on fake timers, optionally from the link `url`. Resolves to its test device. */
export function renderApp({ now = DEFAULT_NOW, url, device, ...deviceOptions } = {}) {
  jest.useFakeTimers({ now: new Date(now) });
  return mountApp(device ?? createTestDevice(deviceOptions), url);
}

export function restartApp(device, url) {
  screen.unmount();
  return mountApp(restartDevice(device), url);
}

/** Presses the visible control with this accessible name, and lets the result render. */
export async function pressControl(name, role = 'button') {
  fireEvent.press(await screen.findByRole(role, { name }));
  await advanceTime(100);
}

export const openTab = (name) => pressControl(name, 'tab');

export async function typeText(label, text) {
  fireEvent.changeText(screen.getByLabelText(label), text);
  await advanceTime();
}

export const emitAppState = (appState) =>
  act(async () => {
    AppState.addEventListener.mock.calls.forEach(([type, listener]) => type === 'change' && listener(appState));
  });

/** Suspends the app for `durationMs`, during which no timer fires, and brings it back. */
export async function backgroundApp(durationMs) {
  await emitAppState('background');
  jest.setSystemTime(Date.now() + durationMs);
  await emitAppState('active');
}
