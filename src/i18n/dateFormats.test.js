import { i18n } from '.';
import { createDateFormats } from './dateFormats';

const english = createDateFormats(i18n.getFixedT('en'), 'en');
const hindi = createDateFormats(i18n.getFixedT('hi'), 'hi');

const atIst = (localTime) => Date.parse(`2027-01-11T${localTime}+05:30`);
const toPlainSpaces = (text) => text.replaceAll('\u00a0', ' ');

test.each([
  ['06:44:29', '6:44 AM'],
  ['06:44:30', '6:45 AM'],
  ['11:59:45', '12:00 PM'],
  ['00:05:00', '12:05 AM'],
  ['23:59:45', '12:00 AM, 12 Jan'],
])('%s is shown as %s', (localTime, expectedText) => {
  expect(toPlainSpaces(english.formatTime(atIst(localTime), '2027-01-11'))).toBe(expectedText);
});

test.each([
  ['03:59:00', 'रात 3:59'],
  ['04:00:00', 'सुबह 4:00'],
  ['12:00:00', 'दोपहर 12:00'],
  ['17:26:00', 'शाम 5:26'],
  ['20:31:00', 'रात 8:31'],
])('%s is shown in Hindi as %s', (localTime, expectedText) => {
  expect(toPlainSpaces(hindi.formatTime(atIst(localTime)))).toBe(expectedText);
});

test.each([
  ['08:06:00', '09:26:00', '8:06 – 9:26 AM'],
  ['11:45:00', '12:27:00', '11:45 AM – 12:27 PM'],
])('the range from %s to %s is shown as %s', (start, end, expectedText) => {
  expect(toPlainSpaces(english.formatRange({ start: atIst(start), end: atIst(end) }))).toBe(expectedText);
});

test.each([
  ['2027-01-10', null],
  ['2027-01-11', 'Today'],
  ['2027-01-12', 'Tomorrow'],
  ['2027-01-15', 'In 4 days'],
])('the countdown from 11 January to %s is %s', (date, expectedText) => {
  expect(english.formatCountdown('2027-01-11', date)).toBe(expectedText);
});
