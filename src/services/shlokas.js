import shlokas from '../data/shlokas.json';

export const getShloka = (shlokaId) => shlokas.find(({ id }) => id === shlokaId) ?? shlokas[0];

/** Returns the next id, wrapping to the first after the last. */
export const getNextShlokaId = (shlokaId) => (shlokas.find(({ id }) => id > shlokaId) ?? shlokas[0]).id;
