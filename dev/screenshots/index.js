// Usage: npm run screenshots [-- --state <regular expression> --variant <regular expression>]
import pLimit from 'p-limit';
import { parseArgs } from 'node:util';

import { openApp } from '../preview/openApp';
import { startPreview } from '../preview/startPreview';
import { libraryStates } from './libraryStates';
import { listeningStates } from './listeningStates';
import { panchangStates } from './panchangStates';

const OUTPUT_DIRECTORY = 'screenshots';
const PARALLEL_PAGE_COUNT = 3;
const SETTLING_MS = 900;

const SIZES = {
  regular: { viewport: { width: 390, height: 844 }, fontScale: 1 },
  largest: { viewport: { width: 320, height: 568 }, fontScale: 2 },
};

const VARIANTS = Object.keys(SIZES).flatMap((size) =>
  ['dark', 'light'].flatMap((theme) =>
    ['en', 'hi'].map((language) => ({ name: `${size}-${theme}-${language}`, theme, language, ...SIZES[size] })),
  ),
);

/** A state holds the options of `openApp`, and `act(app)`, which brings the opened app into that state. */
async function captureState(preview, stateName, { act, settings, prepare, ...options }, variant) {
  const { theme, language, viewport, fontScale } = variant;
  const script = language === 'hi' ? 'hindi' : 'roman';
  const app = await openApp(preview, {
    ...options,
    viewport,
    deviceScaleFactor: 2,
    settings: { cityId: 'varanasi', theme, language, script, fontScale, ...settings },
    async prepare(page) {
      if (fontScale > 1) await page.addInitScript({ path: require.resolve('./largestSystemText') });
      await prepare?.(page);
    },
  });
  try {
    await app.page.getByRole('button').first().waitFor();
    await app.page.getByRole('progressbar').waitFor({ state: 'detached' });
    await act?.(app);
    await app.page.waitForTimeout(SETTLING_MS);
    await app.page.screenshot({ path: `${OUTPUT_DIRECTORY}/${variant.name}/${stateName}.png` });
  } finally {
    await app.close();
  }
}

async function captureStates() {
  const pattern = { type: 'string', default: '' };
  const { values } = parseArgs({ options: { state: pattern, variant: pattern } });
  const states = Object.entries({ ...panchangStates, ...libraryStates, ...listeningStates });
  const preview = await startPreview();
  const runLimited = pLimit(PARALLEL_PAGE_COUNT);
  const captures = VARIANTS.filter(({ name }) => name.match(values.variant)).flatMap((variant) =>
    states
      .filter(([stateName]) => stateName.match(values.state))
      .map(([stateName, state]) =>
        runLimited(captureState, preview, stateName, state, variant).catch((error) => {
          console.error(`${variant.name}/${stateName}: ${error.message}`);
          process.exitCode = 1;
        }),
      ),
  );
  await Promise.all(captures);
  await preview.close();
  console.log(`Ran ${captures.length} captures into ${OUTPUT_DIRECTORY}/`);
}

captureStates();
