import { chromium } from 'playwright-core';
import which from 'which';

const EXECUTABLE_NAMES = ['chromium', 'chromium-browser', 'google-chrome'];

/** Launches the headless Chromium named by CHROMIUM_PATH, or else the first one on PATH. */
export function launchChromium() {
  const executablePath =
    process.env.CHROMIUM_PATH ?? EXECUTABLE_NAMES.map((name) => which.sync(name, { nothrow: true })).find(Boolean);
  if (!executablePath) throw new Error(`None of ${EXECUTABLE_NAMES.join(', ')} is on PATH; set CHROMIUM_PATH`);
  return chromium.launch({ executablePath, args: ['--disable-quic', '--autoplay-policy=no-user-gesture-required'] });
}
