/** The mean of the last `period` closes at each place, for a chart. Undefined until there are enough. */
export function movingAverages(closes: readonly number[], period: number): (number | undefined)[] {
  let sum = 0;
  return closes.map((close, index) => {
    sum += close - (closes[index - period] ?? 0);
    return index + 1 < period ? undefined : sum / period;
  });
}
