import { renderInChildProcess } from '../recitation/renderInChildProcess';
import { writeCatalogSite } from './catalogSite';
import { createTestProject, PRAYER } from './testProject';

jest.mock('../recitation/renderInChildProcess');

let project;

beforeEach(() => {
  project = createTestProject();
});

afterEach(() => project.remove('.'));

describe('recitation', () => {
  test('is not synthesized again for a changed title or heading, even without the cache', async () => {
    await project.build();
    project.remove('.cache');
    renderInChildProcess.mockClear();
    const title = { hi: 'चौपाई', roman: 'Chaupai', en: 'Chaupai' };
    project.writePrayer('ram-naam', { title, verses: [{ ...PRAYER.verses[0], heading: title }, PRAYER.verses[1]] });

    await project.build();

    expect(renderInChildProcess).not.toHaveBeenCalled();
  });

  test('gets a new file name when its content changes', async () => {
    await project.build();
    project.writePrayer('ram-naam', { verses: [{ hi: 'राम' }] });

    const { prayers } = await project.build();

    expect(prayers[0].audioPath).toBe('audio/ram-naam-5abde01ff920.mp3');
  });

  test('fails on a character without a pronunciation, naming the file and verse', async () => {
    project.writePrayer('ram-naam', { verses: [{ hi: 'राम' }, { hi: 'रााम' }] });

    await expect(project.build()).rejects.toThrow(
      'content/prayers/ram-naam.yaml: verses[2].hi: no pronunciation for U+093E in the word "रााम"',
    );
  });
});

describe('recording', () => {
  const DETAILS_PATH = 'content/recordings/ram-naam.yaml';
  const DETAILS = { credit: 'A. Singer', licence: 'CC BY 4.0', durationSec: 30.6 };

  beforeEach(() => project.writeFile('content/recordings/ram-naam.mp3', 'recording'));

  test('replaces the recitation', async () => {
    project.writeYaml(DETAILS_PATH, { ...DETAILS, verseStartsSec: [0.5, 12] });

    const { prayers } = await project.build();

    expect(prayers[0]).toMatchObject({
      audioPath: 'audio/ram-naam-3ebb153fb24e.mp3',
      audioBytes: 9,
      durationSec: 31,
      verseStartsSec: [0.5, 12],
      audioCredit: 'A. Singer · CC BY 4.0',
      isAudioGenerated: false,
    });
  });

  test('without verse starts has none', async () => {
    project.writeYaml(DETAILS_PATH, DETAILS);

    expect((await project.build()).prayers[0].verseStartsSec).toBeNull();
  });

  test('without a credit file is refused', async () => {
    await expect(project.build()).rejects.toThrow('content/recordings/ram-naam.mp3: ram-naam.yaml is missing');
  });

  test('of an unknown prayer is refused', async () => {
    project.writeFile('content/recordings/ram-nam.mp3', 'recording');

    await expect(project.build()).rejects.toThrow('content/recordings/ram-nam.mp3: expected the name <prayer id>.mp3');
  });

  test.each([
    [{ licence: undefined }, 'licence: missing field'],
    [{ durationSec: '1:30' }, 'durationSec: expected seconds such as 83.5, received "1:30"'],
    [{ verseStartsSec: [0] }, 'verseStartsSec: expected 2 start times, one per verse, received 1'],
    [{ verseStartsSec: [9, 2] }, 'verseStartsSec[2]: expected ascending times'],
    [{ verseStartsSec: [0, 31] }, 'verseStartsSec: expected times below durationSec'],
  ])('with %j is refused', async (fields, expectedMessage) => {
    project.writeYaml(DETAILS_PATH, { ...DETAILS, ...fields });

    await expect(project.build()).rejects.toThrow(`${DETAILS_PATH}: ${expectedMessage}`);
  });

  test('is copied to the static site', async () => {
    project.writeYaml(DETAILS_PATH, DETAILS);
    await project.build();

    await writeCatalogSite(project.rootDirectory);

    expect(project.readFile('site/catalog/audio/ram-naam-3ebb153fb24e.mp3')).toBe('recording');
  });
});

describe('static site', () => {
  test('has the manifest and the audio that it names', async () => {
    const catalog = await project.build();

    await writeCatalogSite(project.rootDirectory);

    expect(project.readJson('site/catalog/manifest.json')).toEqual(catalog);
    expect(project.readFile(`site/catalog/${catalog.prayers[0].audioPath}`)).toBe('verseverse');
  });

  test('is refused when synthesis no longer matches the catalog', async () => {
    await project.build();
    project.remove('.cache');
    renderInChildProcess.mockResolvedValueOnce({ mp3: Buffer.from('other') });

    await expect(writeCatalogSite(project.rootDirectory)).rejects.toThrow(
      'expected audio/ram-naam-d343f574516e.mp3 (10 bytes)',
    );
  });
});
