import { listFestivalDates, loadFestivalDetails } from './festivals';
import { createTestProject, FESTIVAL } from './testProject';

let project;

beforeEach(() => {
  project = createTestProject();
});

afterEach(() => project.remove('.'));

function loadDiwali(fields) {
  project.writeYaml('content/festivals.yaml', { diwali: { ...FESTIVAL, ...fields } });
  return loadFestivalDetails(project.rootDirectory, { deityIds: ['ram'], prayerIds: ['ram-naam', 'sita-ram'] }).diwali;
}

const computeDiwaliDate = (year) => [{ festivalId: 'diwali', date: `${year}-11-01` }];

test('an entry becomes the details of its festival', () => {
  expect(loadDiwali({ aliases: ['Deepavali'], otherDates: ['2027-10-28'] })).toEqual({
    nameEn: 'Diwali',
    nameHi: 'दीपावली',
    aliases: ['Deepavali'],
    deityId: 'ram',
    descriptionEn: 'Lamps are lit.',
    descriptionHi: 'दीप जलाए जाते हैं।',
    suggestedPrayerIds: ['ram-naam', 'sita-ram'],
    otherDates: ['2027-10-28'],
  });
});

test.each([
  [{ prayers: ['ram-naam', 'ram-dhun'] }, 'diwali.prayers[2]: "ram-dhun" is not an id in content/prayers'],
  [{ prayers: ['ram-naam'] }, 'diwali.prayers: expected 2 to 5 prayers, received 1'],
  [{ prayers: ['ram-naam', 'ram-naam'] }, 'diwali.prayers[2]: duplicate prayer id'],
  [{ otherDates: ['03/04/2027'] }, 'diwali.otherDates[1]: expected a date as YYYY-MM-DD, received "03/04/2027"'],
  [{ otherDates: ['2027-02-30'] }, 'diwali.otherDates[1]: expected a date as YYYY-MM-DD, received "2027-02-30"'],
])('%j is reported with its file and field', (fields, expectedMessage) => {
  expect(() => loadDiwali(fields)).toThrow(`content/festivals.yaml: ${expectedMessage}`);
});

test('dates cover 2026 to 2036', () => {
  const rows = listFestivalDates(computeDiwaliDate, { diwali: {} });

  expect([rows[0].date, rows.at(-1).date, rows.length]).toEqual(['2026-11-01', '2036-11-01', 11]);
});

test('a dated festival without an entry is refused', () => {
  expect(() => listFestivalDates(computeDiwaliDate, {})).toThrow('diwali: missing entry for a dated festival');
});

test('an entry without a date is refused', () => {
  expect(() => listFestivalDates(computeDiwaliDate, { diwali: {}, holi: {} })).toThrow('holi: no festival rule');
});
