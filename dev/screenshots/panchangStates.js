import { atIst, openPath, scrollToText } from './steps';

async function readTwoPrayers(app) {
  for (const prayerId of ['gayatri-mantra', 'hanuman-chalisa']) {
    await openPath(app, `/prayer/${prayerId}`);
    await app.waitForText('॥ इति ॥');
    await app.pressControl(app.t('common.back'));
  }
  await scrollToText(app, app.t('home.recentlyRead'));
}

const showPanchangSection = (key) => ({ path: '/panchang', act: (app) => scrollToText(app, app.t(key)) });

export const panchangStates = {
  'home-first-day': { act: (app) => app.waitForText(app.t('home.beginWith')) },
  'home-first-day-end': { act: (app) => scrollToText(app, app.t('home.beginWith')) },
  'home-full': { settings: { favouriteDeityId: 'ganesh' }, act: readTwoPrayers },
  'home-before-sunrise': { now: atIst('2027-01-12T04:10'), timezoneId: 'America/Toronto' },
  'home-rahu-kaal': { now: atIst('2027-01-11T08:30') },
  'home-festival-today': { now: atIst('2027-10-29T17:40') },
  'home-shloka-copied': { act: (app) => app.pressControl(app.t('home.dailyShloka')) },

  'panchang-today': { path: '/panchang' },
  'panchang-windows': { ...showPanchangSection('panchang.windows.auspicious'), now: atIst('2027-01-11T08:30') },
  'panchang-calendar': showPanchangSection('panchang.calendar'),
  'panchang-before-sunrise': { path: '/panchang', now: atIst('2027-01-12T04:10') },
  'panchang-other-date': { path: '/panchang/2027-01-15' },
  'panchang-wednesday': { ...showPanchangSection('panchang.terms.karana.name'), path: '/panchang/2027-01-13' },
  'panchang-three-tithis': {
    path: '/panchang/2018-12-19',
    now: atIst('2018-12-19T12:00'),
    settings: { cityId: 'new-delhi' },
  },
  'panchang-adhika': { path: '/panchang/2026-06-10' },
  'panchang-no-moonrise': { path: '/panchang/2027-01-07' },
  'panchang-month': { path: '/panchang', act: (app) => app.pressControl(app.t('panchang.monthView', { month: '' })) },
  'panchang-date-limit': { path: '/panchang/2028-01-11' },
  'panchang-term': { path: '/panchang', act: (app) => app.pressControl(app.t('panchang.terms.nakshatra.name')) },
  'city-picker': { path: '/settings/city' },

  'festivals-list': { path: '/festivals' },
  'festivals-today': { path: '/festivals', now: atIst('2027-10-29T09:00') },
  'festivals-public-holiday': {
    path: '/festivals',
    async act(app) {
      await app.pressControl(app.t('festivals.filters.all'), 'radio');
      await app.getText(app.t('festivals.kinds.holiday')).scrollIntoViewIfNeeded();
    },
  },
  'festival-detail': { path: '/festival/karwa-chauth' },
  'festival-detail-end': {
    path: '/festival/makar-sankranti',
    act: (app) => scrollToText(app, app.t('festivals.suggestedPrayers')),
  },
  'festival-panchang': { path: '/festival/diwali', act: (app) => app.pressControl(app.t('festivals.openPanchang')) },
  'festival-two-dates': { path: '/festival/holi' },

  'not-found': { path: '/festival/unknown' },
  // The engine refuses this year.
  'error-boundary': { now: atIst('2070-01-11T07:30') },
  'database-failure': {
    prepare: (page) => page.addInitScript('window.Worker = class { constructor() { throw new Error("No storage"); } }'),
    act: (app) => app.waitForText(app.t('common.startupFailure.title')),
  },
};
