import * as v from 'valibot';

import { createStoredRecord } from '../../db/storedRecord';
import { isValidDate, MS_PER_DAY } from '../../engine/istDate';
import { fetchText } from '../fetchText';
import { splitWords, toPhoneticKey } from '../search/phoneticKey';
import { listFestivals } from './festivalCalendar';

const FEED_TIMEOUT_MS = 10_000;
const MAX_FEED_BYTES = 200_000;
const CACHE_LIFETIME_MS = 7 * MS_PER_DAY;

const nameSchema = v.pipe(v.string(), v.trim(), v.nonEmpty(), v.maxLength(120));
const recordSchema = v.object({
  date: v.pipe(v.string(), v.check(isValidDate)),
  name: nameSchema,
  localName: v.fallback(v.nullable(nameSchema), null),
});
// An invalid record is skipped; anything but an array is a failed fetch.
const feedSchema = v.pipe(
  v.array(v.fallback(v.nullable(recordSchema), null)),
  v.transform((records) => records.filter(Boolean)),
);
const cacheSchema = v.object({
  fetchedAt: v.fallback(v.number(), 0),
  records: v.fallback(feedSchema, []),
});

const getNameKey = (name) => toPhoneticKey(splitWords(name).join(''));

/** "Diwali/Deepavali" and "Dussehra (Vijayadashami)" each give two keys. */
const listNameKeys = ({ name, localName }) =>
  `${name}/${localName ?? ''}`.split(/[/()]/).map(getNameKey).filter(Boolean);

/** Drops repeated records, and those that name a bundled festival of `year`. */
function toHolidays(records, year) {
  if (records.length === 0) return [];
  const bundledKeys = new Set(
    listFestivals(`${year}-01-01`, `${year}-12-31`)
      .flatMap(({ nameEn, nameHi, aliases }) => [nameEn, nameHi, ...aliases])
      .map(getNameKey),
  );
  const holidays = records
    .filter((record) => record.date.startsWith(year) && !listNameKeys(record).some((key) => bundledKeys.has(key)))
    .map(({ date, name, localName }) => ({
      id: `holiday/${name}/${date}`,
      kind: 'holiday',
      date,
      nameEn: name,
      nameHi: localName,
    }));
  return [...new Map(holidays.map((holiday) => [holiday.id, holiday])).values()];
}

export function createHolidayFeed({ config, storage, fetch, network, timeoutMs = FEED_TIMEOUT_MS }) {
  async function fetchRecords(year) {
    const url = `${config.holidayFeedUrl}/api/v3/PublicHolidays/${year}/IN`;
    const body = await fetchText(fetch, url, { timeoutMs, maxBytes: MAX_FEED_BYTES });
    // The service answers 204 for a country without data.
    return body === '' ? [] : v.parse(feedSchema, JSON.parse(body));
  }

  /** Never rejects: after any failure the cache serves, however old, and else the bundled list stands alone. */
  async function loadRecords(year) {
    const cache = createStoredRecord(storage, `holidays.${year}`, cacheSchema);
    let records = [];
    try {
      const cached = await cache.load();
      records = cached.records;
      if (Math.abs(Date.now() - cached.fetchedAt) >= CACHE_LIFETIME_MS && (await network.isOnline())) {
        records = await fetchRecords(year);
        await cache.save({ fetchedAt: Date.now(), records });
      }
      return records;
    } catch {
      return records;
    }
  }

  return {
    /** Resolves to the public holidays of the years that the 12 months from `today` touch. */
    async loadHolidays(today) {
      const year = Number(today.slice(0, 4));
      const years = today.endsWith('-01-01') ? [year] : [year, year + 1];
      return (await Promise.all(years.map(async (each) => toHolidays(await loadRecords(each), each)))).flat();
    },
  };
}
