import YAML from 'yaml';
import { loadPrayers } from './loadPrayers';
import { createTestProject, PRAYER } from './testProject';

let project;

beforeEach(() => {
  project = createTestProject();
});

afterEach(() => project.remove('.'));

const FILE_PATH = 'content/prayers/ram-naam.yaml';

const loadAllPrayers = () => loadPrayers(project.rootDirectory, ['ram']);

test.each([
  ['an unknown deity', { deity: 'rama' }, 'deity: "rama" is not an id in src/data/deities.json'],
  ['a missing field', { title: { hi: 'राम', en: 'Ram' } }, 'title.roman: missing field'],
  ['a misspelled field', { autor: 'Tulsidas' }, 'autor: unknown field'],
  ['empty text', { occasion: { hi: ' ', en: 'Daily.' } }, 'occasion.hi: expected non-empty text'],
  ['no verses', { verses: [] }, 'verses: expected at least one verse'],
  ['a blank line in a verse', { verses: [{ hi: 'राम\n\nराम' }] }, 'verses[1].hi: contains a blank line'],
  [
    'a pipe for a danda',
    { verses: [{ hi: 'राम |' }] },
    'verses[1].hi: expected Devanagari, "," or "-", received "|" (U+007C)',
  ],
  [
    'a diacritic in roman',
    { verses: [{ hi: 'राम', roman: 'Rām' }] },
    'verses[1].roman: expected ASCII, received "ā" (U+0101)',
  ],
  [
    'unequal line counts',
    { verses: [{ hi: 'राम\nराम', roman: 'Ram' }] },
    'verses[1].roman: expected 2 lines as in hi, received 1',
  ],
  ['a partial translation', { verses: [{ hi: 'राम', en: 'Ram' }, { hi: 'राम' }] }, 'verses[2]: missing field en'],
])('%s is reported with its file and field', (_fault, fields, expectedMessage) => {
  project.writePrayer('ram-naam', fields);

  expect(loadAllPrayers).toThrow(`${FILE_PATH}: ${expectedMessage}`);
});

test('faults in several files are reported together', () => {
  project.writePrayer('ram-naam', { deity: 'a' });
  project.writePrayer('sita-ram', { deity: 'b' });

  expect(loadAllPrayers).toThrow(/ram-naam.yaml: deity: .*\n.*sita-ram.yaml: deity: /);
});

test('a YAML syntax error is reported with its file and line', () => {
  project.writeFile(FILE_PATH, 'deity: ram\ndeity: ram\n');

  expect(loadAllPrayers).toThrow(`${FILE_PATH}: Map keys must be unique at line 2`);
});

test('a file that is not UTF-8 is refused', () => {
  project.writeFile(FILE_PATH, Buffer.from(`\ufeff${YAML.stringify(PRAYER)}`, 'utf16le'));

  expect(loadAllPrayers).toThrow(`${FILE_PATH}: The encoded data was not valid for encoding utf-8`);
});

test.each(['Ram Dhun.yaml', 'ram-dhun.yaml.txt'])('the file name %s is refused', (fileName) => {
  project.writeYaml(`content/prayers/${fileName}`, PRAYER);

  expect(loadAllPrayers).toThrow(`content/prayers/${fileName}: expected a file name of lowercase words`);
});

test('a BOM, CRLF and trailing spaces do not reach the text', () => {
  project.writeFile(FILE_PATH, `\ufeff${YAML.stringify(PRAYER).replaceAll('\n', '  \r\n')}`);

  expect(loadAllPrayers()[0].verses[1].hi).toBe('जय राम।\nजय जय राम ॥१॥');
});

test('a no-break space after a key is a space', () => {
  project.writeFile(FILE_PATH, YAML.stringify(PRAYER).replace('deity: ', 'deity:\u00a0'));

  expect(loadAllPrayers()[0].deity).toBe('ram');
});

test('text is normalized to NFC', () => {
  project.writePrayer('ram-naam', { verses: [{ hi: 'ब\u095cा', en: 'Ra\u0304m' }] });

  expect(loadAllPrayers()[0].verses).toEqual([{ hi: 'ब\u0921\u093cा', en: 'R\u0101m' }]);
});
