import { evaluatePolynomial } from './math';

// The engine's hottest loop. Without a JIT, destructuring each term more than doubles its time.
function sumTerms(terms, centuries) {
  let sum = 0;
  for (let index = 0; index < terms.length; index++) {
    const term = terms[index];
    sum += term[0] * Math.sin(term[1] + centuries * (term[2] + centuries * term[3]));
  }
  return sum;
}

/**
 * Evaluates a Poisson series of seriesTables.json, which `npm run series` generates. `series[n]` lists the terms
 * [A, p0, p1, p2] of Tⁿ · Σ A·sin(p0 + p1·T + p2·T²), where T is `centuries`.
 */
export function evaluateSeries(series, centuries) {
  return evaluatePolynomial(
    series.map((terms) => sumTerms(terms, centuries)),
    centuries,
  );
}
