// Generates the files in src/data/ from content/. With --check it writes nothing, and fails if any is stale.
import { parseArgs } from 'node:util';
import { computeFestivalDates } from '../src/engine/festivals';
import { reportError } from './content/ContentError';
import { generateOutputs } from './content/generateOutputs';
import { checkOutputs, writeOutputs } from './content/outputFiles';
import { PROJECT_DIRECTORY } from './content/projectPaths';

async function buildContent({ check: isCheck }) {
  const outputs = await generateOutputs(PROJECT_DIRECTORY, { computeFestivalDates, canSynthesize: !isCheck });
  if (isCheck) checkOutputs(PROJECT_DIRECTORY, outputs);
  else writeOutputs(PROJECT_DIRECTORY, outputs).forEach((filePath) => console.log(`Wrote ${filePath}`));
  console.log('The generated files are up to date.');
}

buildContent(parseArgs({ options: { check: { type: 'boolean' } } }).values).catch(reportError);
