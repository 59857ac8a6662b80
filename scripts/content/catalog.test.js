import { createTestProject } from './testProject';

jest.mock('../recitation/renderInChildProcess');

let project;

beforeEach(() => {
  project = createTestProject();
});

afterEach(() => project.remove('.'));

test('a prayer file becomes a catalog record', async () => {
  const { prayers } = await project.build();

  expect(prayers[0]).toEqual({
    id: 'ram-naam',
    category: 'mantra',
    deityId: 'ram',
    language: 'hi',
    titleHi: 'राम नाम',
    titleEn: 'The Name of Ram',
    titleRoman: 'Ram Naam',
    alternativeTitles: [],
    authorHi: null,
    authorEn: null,
    occasionHi: 'प्रतिदिन।',
    occasionEn: 'Daily.',
    textHi: '[दोहा]\nश्री राम\n\nजय राम।\nजय जय राम ॥१॥',
    textRoman: '[Doha]\nShri Ram\n\nJai Ram\nJai jai Ram',
    textEn: '[Couplet]\nLord Ram.\n\nGlory to Ram.',
    audioPath: 'audio/ram-naam-d343f574516e.mp3',
    audioBytes: 10,
    durationSec: 20,
    verseStartsSec: [0, 10],
    audioCredit: null,
    isAudioGenerated: true,
    catalogVersion: 1,
  });
});

test('a script that no verse has is null', async () => {
  const { prayers } = await project.build();

  expect(prayers[1]).toMatchObject({ textHi: 'सीता राम', textRoman: null, textEn: null });
});

describe('version', () => {
  test('stays the same when the content does', async () => {
    await project.build();

    expect((await project.build()).version).toBe(1);
  });

  test('rises by one on a change, in the catalog and in the changed prayer only', async () => {
    await project.build();
    project.writePrayer('ram-naam', { category: 'bhajan' });

    const { version, prayers } = await project.build();

    expect(version).toBe(2);
    expect(prayers.map(({ catalogVersion }) => catalogVersion)).toEqual([2, 1]);
    expect(project.readJson('src/data/catalogVersion.json')).toEqual({ version: 2 });
  });
});

describe('removal', () => {
  beforeEach(async () => {
    project.writePrayer('old-prayer');
    await project.build();
  });

  test('of a listed prayer is published', async () => {
    project.remove('content/prayers/old-prayer.yaml');
    project.writeYaml('content/removedPrayers.yaml', ['old-prayer']);

    expect(await project.build()).toMatchObject({ version: 2, removedPrayerIds: ['old-prayer'] });
  });

  test('of an unlisted prayer is refused', async () => {
    project.remove('content/prayers/old-prayer.yaml');

    await expect(project.build()).rejects.toThrow('restore it or list old-prayer in content/removedPrayers.yaml');
  });

  test('of a prayer whose file exists is refused', async () => {
    project.writeYaml('content/removedPrayers.yaml', ['old-prayer']);

    await expect(project.build()).rejects.toThrow('content/prayers/old-prayer.yaml still exists');
  });
});

test('a manifest that the app would refuse is not written', async () => {
  project.writeFile('src/data/deities.json', '[{ "id": "ram" }]');

  await expect(project.build()).rejects.toThrow('src/data/catalog.json: Invalid manifest at deities.0.nameHi');
});

describe('check', () => {
  beforeEach(() => project.build());

  test('passes after a build', async () => {
    await expect(project.check()).resolves.toBeUndefined();
  });

  test('passes on a checkout with CRLF line endings', async () => {
    project.writeFile('src/data/catalog.json', project.readFile('src/data/catalog.json').replaceAll('\n', '\r\n'));

    await expect(project.check()).resolves.toBeUndefined();
  });

  test('names a stale file', async () => {
    project.writeFile('src/data/shlokas.json', '[]');

    await expect(project.check()).rejects.toThrow('src/data/shlokas.json is stale; run npm run content');
  });

  test('names a prayer whose recitation is stale', async () => {
    project.writePrayer('sita-ram', { verses: [{ hi: 'जय सीता राम' }] });

    await expect(project.check()).rejects.toThrow('content/recitations.json is stale for sita-ram');
  });
});
