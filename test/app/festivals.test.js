import { screen } from '@testing-library/react-native';

import publicHolidays from '../fixtures/publicHolidays.json';
import { createJsonFetch } from '../support/catalogFixtures';
import { pressControl, renderApp } from '../support/renderApp';
import { goBack, listPrayerTitles, searchFor } from '../support/userSteps';

const renderCalendar = (options) =>
  renderApp({ url: 'nityadeep://festivals', fetch: createJsonFetch(publicHolidays), ...options });
const renderFestival = (festivalId) =>
  renderApp({ url: `nityadeep://festival/${festivalId}`, settings: { cityId: 'varanasi' } });

describe('the calendar', () => {
  test('is complete offline', async () => {
    await renderCalendar({ isOnline: false });
    expect(screen.getByRole('button', { name: 'Diwali, Friday, 29 October, Kartika Amavasya' })).toBeVisible();
  });

  test('lists only Ekadashis under that chip', async () => {
    await renderCalendar();
    await pressControl('Ekadashi', 'radio');
    expect(screen.getByText('Nirjala Ekadashi')).toBeVisible();
    expect(screen.queryByText('Diwali')).toBeNull();
  });

  test('lists a public holiday under All only', async () => {
    await renderCalendar();
    expect(screen.queryByText('Republic Day')).toBeNull();
    await pressControl('All', 'radio');
    expect(screen.getByLabelText('Republic Day, Tuesday, 26 January, Public holiday')).toBeVisible();
  });

  test('is never led by a public holiday', async () => {
    await renderCalendar({ now: '2027-01-25T09:00:00+05:30' });
    expect(screen.getByRole('heading', { name: 'Mauni Amavasya' })).toBeVisible();
  });
});

describe('a festival', () => {
  test("gives the moonrise in the user's city for Karwa Chauth", async () => {
    await renderFestival('karwa-chauth');
    expect(screen.getByText('Moonrise')).toBeVisible();
    expect(screen.getByText('7:15 PM')).toBeVisible();
  });

  test('gives the other published date where almanacs differ', async () => {
    await renderFestival('holi');
    expect(screen.getByText(/some observe it on Monday, 22 March/)).toBeVisible();
  });

  test("leads to that day's Panchang", async () => {
    await renderFestival('diwali');
    await pressControl(/That day's Panchang/);
    expect(screen.getByText('29 October 2027')).toBeVisible();
  });

  test('is returned to from that Panchang', async () => {
    await renderFestival('diwali');
    await pressControl(/That day's Panchang/);
    await goBack();
    expect(screen.getByRole('heading', { name: 'Diwali' })).toBeVisible();
  });

  test('is found by search under an alias', async () => {
    await renderCalendar();
    await pressControl('Search');
    await searchFor('deepavali');
    expect(screen.getByText('Friday, 29 October 2027')).toBeVisible();
  });

  test('plays its prayers under its name', async () => {
    await renderFestival('diwali');
    await pressControl('Play all');
    expect(screen.getByText('Diwali · 1 of 5')).toBeVisible();
  });

  test('is saved as a collection of its prayers', async () => {
    await renderFestival('diwali');
    const suggestedTitles = listPrayerTitles();

    await pressControl('Save as collection');
    await pressControl('Save');

    expect(screen.getByRole('button', { name: 'Download all' })).toBeVisible();
    expect(listPrayerTitles()).toEqual(suggestedTitles);
  });
});
