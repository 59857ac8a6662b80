import getPort from 'get-port';
import { setTimeout as waitForDelay } from 'node:timers/promises';

import { launchChromium } from '../../scripts/launchChromium';
import { startStandInHost } from '../host';
import { startExpo } from '../startExpo';

const POLL_INTERVAL_MS = 500;

/** Resolves when Metro has built the web bundle, so that no page load waits for it. */
async function waitUntilBundled(url, expo) {
  while (expo.exitCode === null) {
    const page = await fetch(url).catch(() => null);
    if (page?.ok) {
      const bundle = await fetch(url + (await page.text()).match(/<script src="([^"]+)"/)[1]);
      const body = await bundle.text();
      if (!bundle.ok) throw new Error(`Bundling failed with status ${bundle.status}: ${body}`);
      return;
    }
    await waitForDelay(POLL_INTERVAL_MS);
  }
  throw new Error(`Expo exited with exitCode=${expo.exitCode}`);
}

/** Starts what `npm run dev` starts, on free ports, with a Chromium. Resolves to `{ url, host, browser, close }`. */
export async function startPreview({ isProduction = false } = {}) {
  const host = await startStandInHost();
  const port = await getPort();
  const expo = startExpo({
    port,
    standInPort: host.port,
    options: ['--localhost', ...(isProduction ? ['--no-dev', '--minify'] : [])],
    stdio: ['ignore', 'ignore', 'inherit'],
  });
  const url = `http://localhost:${port}`;
  let browser;

  async function closePreview() {
    expo.kill();
    await Promise.all([browser?.close(), host.close()]);
  }

  try {
    browser = await launchChromium();
    await waitUntilBundled(url, expo);
  } catch (error) {
    await closePreview();
    throw error;
  }
  return { url, host, browser, close: closePreview };
}
