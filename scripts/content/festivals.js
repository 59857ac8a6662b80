import { isMatch } from 'date-fns';
import * as v from 'valibot';
import { ContentError } from './ContentError';
import { readYamlFile } from './contentFiles';
import { bilingualSchema, createIdReferenceSchema, createObjectSchema, idSchema, lineSchema } from './fieldSchemas';
import { PATHS } from './projectPaths';

const FIRST_YEAR = 2026;
const LAST_YEAR = 2036;
const MIN_PRAYER_COUNT = 2;
const MAX_PRAYER_COUNT = 5;

const describeDateIssue = ({ received }) => `expected a date as YYYY-MM-DD, received ${received}`;
const describeCountIssue = ({ received }) =>
  `expected ${MIN_PRAYER_COUNT} to ${MAX_PRAYER_COUNT} prayers, received ${received}`;

const dateSchema = v.pipe(
  v.string(),
  v.isoDate(describeDateIssue),
  v.check((date) => isMatch(date, 'yyyy-MM-dd'), describeDateIssue),
);

const createFestivalSchema = ({ deityIds, prayerIds }) =>
  createObjectSchema({
    name: bilingualSchema,
    aliases: v.optional(v.array(lineSchema), []),
    deity: createIdReferenceSchema(deityIds, PATHS.deities),
    description: bilingualSchema,
    prayers: v.pipe(
      v.array(createIdReferenceSchema(prayerIds, PATHS.prayers)),
      v.minLength(MIN_PRAYER_COUNT, describeCountIssue),
      v.maxLength(MAX_PRAYER_COUNT, describeCountIssue),
      v.checkItems((id, index, ids) => ids.indexOf(id) === index, 'duplicate prayer id'),
    ),
    otherDates: v.optional(v.array(dateSchema), []),
  });

const createFestivalDetails = (festival) => ({
  nameEn: festival.name.en,
  nameHi: festival.name.hi,
  aliases: festival.aliases,
  deityId: festival.deity,
  descriptionEn: festival.description.en,
  descriptionHi: festival.description.hi,
  suggestedPrayerIds: festival.prayers,
  otherDates: festival.otherDates,
});

export function loadFestivalDetails(rootDirectory, knownIds) {
  const festivals = readYamlFile(
    rootDirectory,
    PATHS.festivalSource,
    v.record(idSchema, createFestivalSchema(knownIds)),
  );
  return Object.fromEntries(Object.entries(festivals).map(([id, festival]) => [id, createFestivalDetails(festival)]));
}

/** Returns the bundled years' dates. Throws unless the dated festivals are exactly those in festivalDetails. */
export function listFestivalDates(computeFestivalDates, festivalDetails) {
  const years = Array.from({ length: LAST_YEAR - FIRST_YEAR + 1 }, (_, index) => FIRST_YEAR + index);
  const rows = years.flatMap((year) => computeFestivalDates(year));
  const datedIds = [...new Set(rows.map(({ festivalId }) => festivalId))];
  const describedIds = Object.keys(festivalDetails);
  const faults = [
    ...datedIds.filter((id) => !describedIds.includes(id)).map((id) => `${id}: missing entry for a dated festival`),
    ...describedIds.filter((id) => !datedIds.includes(id)).map((id) => `${id}: no festival rule gives it a date`),
  ];
  if (faults.length > 0) throw new ContentError(faults.map((fault) => `${PATHS.festivalSource}: ${fault}`).join('\n'));
  return rows;
}
