import { createStore } from 'zustand';

import { createHolidayFeed } from '../services/festivals/holidayFeed';

export function createHolidaysStore(feedDependencies) {
  const feed = createHolidayFeed(feedDependencies);
  return createStore((set) => ({
    /** `[{ id, kind: 'holiday', date, nameEn, nameHi }]` */
    holidays: [],
    load: async (today) => set({ holidays: await feed.loadHolidays(today) }),
  }));
}
