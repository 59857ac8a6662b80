import cities from '../data/cities.json';
import { createSearchIndex, searchIndex } from './search/searchIndex';

export const DEFAULT_CITY_ID = 'new-delhi';

const POPULAR_CITY_IDS = ['new-delhi', 'mumbai', 'varanasi', 'bengaluru', 'kolkata', 'chennai', 'hyderabad', 'ayodhya'];

const STATE_ALIASES = {
  Odisha: ['Orissa', 'उड़ीसा'],
  'Uttar Pradesh': ['UP', 'यूपी'],
  'Madhya Pradesh': ['MP', 'एमपी'],
  Uttarakhand: ['Uttaranchal'],
};

let cityIndex;

/** In the alphabetical order of `language`; the data file is in English order. */
export function listCities(language) {
  if (language !== 'hi') return cities;
  const { compare } = new Intl.Collator('hi');
  return [...cities].sort((first, second) => compare(first.nameHi, second.nameHi));
}

export const findCity = (cityId) => cities.find(({ id }) => id === cityId);

export const listPopularCities = () => POPULAR_CITY_IDS.map(findCity);

/** Matches names and old names first, then states. */
export function searchCities(query) {
  cityIndex ??= createSearchIndex(cities, (city) => ({
    names: [city.name, city.nameHi, ...city.aliases],
    keywords: [city.state, city.stateHi, ...(STATE_ALIASES[city.state] ?? [])],
  }));
  return searchIndex(cityIndex, query);
}
