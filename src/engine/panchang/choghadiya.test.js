import { computeChoghadiya } from './choghadiya';

const DAY = { sunrise: 0, sunset: 800, nextSunrise: 2400 };

const formatIds = (parts) => parts.map(({ id }) => id).join(' ');

describe('computeChoghadiya', () => {
  it.each([
    [0, 'udveg char labh amrit kaal shubh rog udveg', 'shubh amrit char rog kaal labh udveg shubh'],
    [1, 'amrit kaal shubh rog udveg char labh amrit', 'char rog kaal labh udveg shubh amrit char'],
    [2, 'rog udveg char labh amrit kaal shubh rog', 'kaal labh udveg shubh amrit char rog kaal'],
    [3, 'labh amrit kaal shubh rog udveg char labh', 'udveg shubh amrit char rog kaal labh udveg'],
    [4, 'shubh rog udveg char labh amrit kaal shubh', 'amrit char rog kaal labh udveg shubh amrit'],
    [5, 'char labh amrit kaal shubh rog udveg char', 'rog kaal labh udveg shubh amrit char rog'],
    [6, 'kaal shubh rog udveg char labh amrit kaal', 'labh udveg shubh amrit char rog kaal labh'],
  ])('names the parts of weekday %i', (weekday, expectedDayIds, expectedNightIds) => {
    const { day, night } = computeChoghadiya(DAY, weekday);

    expect([formatIds(day), formatIds(night)]).toEqual([expectedDayIds, expectedNightIds]);
  });

  it('divides the daytime and the night separately', () => {
    const { day, night } = computeChoghadiya(DAY, 0);

    expect([day[7], night[0]]).toMatchObject([
      { start: 700, end: 800 },
      { start: 800, end: 1000 },
    ]);
  });
});
