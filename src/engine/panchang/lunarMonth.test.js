import { computePanchang } from '..';
import { computeAmantaMonth } from './lunarMonth';

const computeAtNewDelhi = (date) => computePanchang(date, 28.6139, 77.209);

describe('adhika month', () => {
  it.each([
    ['2009-11-20', 'regular Margashirsha', { amanta: 9, isAdhika: false }],
    ['2010-04-15', 'Adhika Vaishakha', { amanta: 2, isAdhika: true }],
    ['2029-03-21', 'Adhika Chaitra', { amanta: 1, isAdhika: true }],
    ['2029-04-20', 'regular Chaitra', { amanta: 1, isAdhika: false }],
  ])('puts %s in %s', (date, _name, expected) => {
    expect(computeAtNewDelhi(date).lunarMonth).toMatchObject(expected);
  });
});

describe('purnimanta month', () => {
  it.each([
    ['2025-04-20', 'Vaishakha', { amanta: 1, purnimanta: 2, isAdhika: false }],
    ['2024-10-18', 'Kartika', { amanta: 7, purnimanta: 8, isAdhika: false }],
    ['2026-06-10', 'Adhika Jyeshtha', { amanta: 3, purnimanta: 3, isAdhika: true }],
    ['2026-03-10', 'Chaitra', { amanta: 12, purnimanta: 1, isAdhika: false }],
  ])('names the Krishna Paksha of %s %s', (date, _name, expected) => {
    expect(computeAtNewDelhi(date).lunarMonth).toEqual(expected);
  });
});

describe('kshaya month', () => {
  // None falls in the supported years. The last one began on 1983-01-14, at lunation -210.
  it('goes from Pausha to Adhika Phalguna in 1983', () => {
    expect([-210, -209, -208].map(computeAmantaMonth)).toMatchObject([
      { amanta: 10, isAdhika: false, vikramSamvat: 2039 },
      { amanta: 12, isAdhika: true, vikramSamvat: 2039 },
      { amanta: 12, isAdhika: false, vikramSamvat: 2039 },
    ]);
  });
});

describe('Samvat', () => {
  it.each([
    ['2025-03-29', 'the last day of Phalguna', 2081, 1946],
    ['2025-03-30', 'the first day of Chaitra', 2082, 1947],
    ['2029-03-21', 'Adhika Chaitra', 2086, 1951],
    ['2029-04-20', 'the Chaitra after Adhika Chaitra', 2086, 1951],
  ])('on %s, in %s, is Vikram %i and Shaka %i', (date, _name, vikramSamvat, shakaSamvat) => {
    expect(computeAtNewDelhi(date)).toMatchObject({ vikramSamvat, shakaSamvat });
  });
});
