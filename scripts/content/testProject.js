import fs from 'node:fs';
import os from 'node:os';
import path from 'node:path';
import YAML from 'yaml';
import { generateOutputs } from './generateOutputs';
import { checkOutputs, writeOutputs } from './outputFiles';

export const PRAYER = {
  category: 'mantra',
  deity: 'ram',
  language: 'hi',
  title: { hi: 'राम नाम', roman: 'Ram Naam', en: 'The Name of Ram' },
  occasion: { hi: 'प्रतिदिन।', en: 'Daily.' },
  verses: [
    { heading: { hi: 'दोहा', roman: 'Doha', en: 'Couplet' }, hi: 'श्री राम', roman: 'Shri Ram', en: 'Lord Ram.' },
    { hi: 'जय राम।\nजय जय राम ॥१॥', roman: 'Jai Ram\nJai jai Ram', en: 'Glory to Ram.' },
  ],
};

export const SHLOKA = {
  source: 'Mundaka Upanishad 3.1.6',
  sourceHi: 'मुण्डकोपनिषद् ३.१.६',
  devanagari: 'सत्यमेव जयते\n',
  roman: 'Satyameva jayate\n',
  meaningEn: 'Truth alone\nprevails.\n',
  meaningHi: 'सत्य की ही जय होती है।',
};

export const FESTIVAL = {
  name: { en: 'Diwali', hi: 'दीपावली' },
  deity: 'ram',
  description: { en: 'Lamps are lit.', hi: 'दीप जलाए जाते हैं।' },
  prayers: ['ram-naam', 'sita-ram'],
};

const computeFestivalDates = (year) => [{ festivalId: 'diwali', date: `${year}-11-01` }];

/** Creates a minimal valid project in a temporary directory, for the tests of the content scripts. */
export function createTestProject() {
  const rootDirectory = fs.mkdtempSync(path.join(os.tmpdir(), 'content-'));
  const resolvePath = (filePath) => path.join(rootDirectory, filePath);
  const generateProjectOutputs = (canSynthesize) =>
    generateOutputs(rootDirectory, { computeFestivalDates, canSynthesize });

  const project = {
    rootDirectory,
    readFile: (filePath) => fs.readFileSync(resolvePath(filePath), 'utf8'),
    readJson: (filePath) => JSON.parse(project.readFile(filePath)),
    writeFile(filePath, data) {
      fs.mkdirSync(path.dirname(resolvePath(filePath)), { recursive: true });
      fs.writeFileSync(resolvePath(filePath), data);
    },
    writeYaml: (filePath, value) => project.writeFile(filePath, YAML.stringify(value)),
    writePrayer: (id, fields) => project.writeYaml(`content/prayers/${id}.yaml`, { ...PRAYER, ...fields }),
    remove: (filePath) => fs.rmSync(resolvePath(filePath), { recursive: true }),
    check: async () => checkOutputs(rootDirectory, await generateProjectOutputs(false)),
    /** Runs the build and resolves to the generated catalog. */
    async build() {
      writeOutputs(rootDirectory, await generateProjectOutputs(true));
      return project.readJson('src/data/catalog.json');
    },
  };

  project.writeFile('src/data/deities.json', '[{ "id": "ram", "nameHi": "राम", "nameEn": "Ram", "sortOrder": 1 }]');
  project.writePrayer('ram-naam');
  project.writePrayer('sita-ram', { verses: [{ hi: 'सीता राम' }] });
  project.writeFile('content/removedPrayers.yaml', '# None.\n');
  project.writeFile('content/recordings/README.md', '');
  project.writeYaml('content/shlokas.yaml', [SHLOKA]);
  project.writeYaml('content/festivals.yaml', { diwali: FESTIVAL });
  return project;
}
