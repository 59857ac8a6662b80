// Writes the truncated ELP/MPP02 and VSOP87D tables from the full ones in astronomia (MIT). Run `npm run series`.
import fs from 'node:fs/promises';
import elp from 'astronomia/data/elpMppDe';
import vsop from 'astronomia/data/vsop87Dearth';
import prettier from 'prettier';

const OUTPUT_PATH = 'src/engine/astronomy/seriesTables.json';
const ARCSECONDS_PER_RADIAN = 648_000 / Math.PI;
const CENTURIES_PER_MILLENNIUM = 10;
// The end of 2060, the last supported year, in Julian centuries from J2000.
const MAX_CENTURIES = 0.61;
// Largest rounding error of one coefficient, as a fraction of its table's threshold.
const ROUNDING_FRACTION = 0.01;

/** ELP/MPP02 terms are already sines in centuries. The T³ and T⁴ phase terms stay below 0.002″ and are dropped. */
const convertElpSeries = (series) => Object.values(series).map((terms) => terms.map((term) => term.slice(0, 4)));

/** VSOP87 terms are cosines in millennia. `scale` converts the amplitude's unit. */
const convertVsopSeries = (series, scale) =>
  Object.values(series).map((terms, power) =>
    terms.map(([amplitude, phase, frequency]) => [
      (amplitude * scale) / CENTURIES_PER_MILLENNIUM ** power,
      phase + Math.PI / 2,
      frequency / CENTURIES_PER_MILLENNIUM,
      0,
    ]),
  );

const roundToPrecision = (value, precision) => Number(value.toFixed(Math.max(0, Math.ceil(-Math.log10(precision)))));

function roundTerm([amplitude, ...phaseCoefficients], precision) {
  return [
    roundToPrecision(amplitude, precision),
    ...phaseCoefficients.map((coefficient) => roundToPrecision(coefficient, precision / Math.abs(amplitude))),
  ];
}

/** Keeps the terms that can reach `threshold`, in the unit of the amplitudes, within the supported years. */
function truncateSeries(series, threshold) {
  const truncatedSeries = series.map((terms, power) =>
    terms
      .filter(([amplitude]) => Math.abs(amplitude) * MAX_CENTURIES ** power >= threshold)
      .map((term) => roundTerm(term, threshold * ROUNDING_FRACTION)),
  );
  return truncatedSeries.slice(0, truncatedSeries.findLastIndex((terms) => terms.length > 0) + 1);
}

// One arcsecond of longitude moves a tithi's end by 2 s. Latitude and distance only affect rising and setting, where
// one arcsecond is 0.1 s.
const buildTables = () => ({
  moonMeanLongitudeArcseconds: elp.W1.slice(0, 4).map((value) => roundToPrecision(value * ARCSECONDS_PER_RADIAN, 1e-4)),
  moonLongitudeArcseconds: truncateSeries(convertElpSeries(elp.L), 0.03),
  moonLatitudeArcseconds: truncateSeries(convertElpSeries(elp.B), 2),
  moonDistanceKm: truncateSeries(convertElpSeries(elp.R), 100),
  earthLongitudeArcseconds: truncateSeries(convertVsopSeries(vsop.L, ARCSECONDS_PER_RADIAN), 0.01),
  earthDistanceAu: truncateSeries(convertVsopSeries(vsop.R, 1), 1e-4),
});

async function writeTables() {
  const options = await prettier.resolveConfig(OUTPUT_PATH);
  const json = await prettier.format(JSON.stringify(buildTables()), { ...options, filepath: OUTPUT_PATH });
  await fs.writeFile(OUTPUT_PATH, json);
  console.log(`Wrote ${OUTPUT_PATH}`);
}

writeTables();
