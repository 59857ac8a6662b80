import { loadShlokas } from './shlokas';
import { createTestProject, SHLOKA } from './testProject';

let project;

beforeEach(() => {
  project = createTestProject();
});

afterEach(() => project.remove('.'));

test('shlokas are numbered from 1', () => {
  project.writeYaml('content/shlokas.yaml', [SHLOKA, SHLOKA]);

  expect(loadShlokas(project.rootDirectory).map(({ id }) => id)).toEqual([1, 2]);
});

test('a verse is trimmed and a wrapped meaning is joined', () => {
  expect(loadShlokas(project.rootDirectory)).toMatchObject([
    { roman: 'Satyameva jayate', meaningEn: 'Truth alone prevails.' },
  ]);
});

test('a missing field is reported with the number of its shloka', () => {
  project.writeYaml('content/shlokas.yaml', [SHLOKA, { ...SHLOKA, meaningHi: undefined }]);

  expect(() => loadShlokas(project.rootDirectory)).toThrow('content/shlokas.yaml: [2].meaningHi: missing field');
});
