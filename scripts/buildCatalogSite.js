// Writes the manifest and the audio to site/catalog/, for any static HTTPS host.
import { computeFestivalDates } from '../src/engine/festivals';
import { writeCatalogSite } from './content/catalogSite';
import { reportError } from './content/ContentError';
import { generateOutputs } from './content/generateOutputs';
import { checkOutputs } from './content/outputFiles';
import { PATHS, PROJECT_DIRECTORY } from './content/projectPaths';

async function buildCatalogSite() {
  const outputs = await generateOutputs(PROJECT_DIRECTORY, { computeFestivalDates, canSynthesize: false });
  checkOutputs(PROJECT_DIRECTORY, outputs);
  const { version, prayers } = await writeCatalogSite(PROJECT_DIRECTORY);
  const megabytes = prayers.reduce((sum, { audioBytes }) => sum + audioBytes, 0) / 1e6;
  console.log(
    `Wrote ${PATHS.site}: version ${version}, ${prayers.length} prayers, ${megabytes.toFixed(1)} MB of audio`,
  );
}

buildCatalogSite().catch(reportError);
