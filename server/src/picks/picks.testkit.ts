/** The figures of a stock that passes the screen. */
export const CANDIDATE = {
  name: '浦发银行',
  prevClose: 10,
  price: 10.4,
  open: 10,
  high: 10.42,
  low: 10,
  volume: 7e7,
  amount: 7.2e8,
  turnoverRate: 7,
  volumeRatio: 1.5,
  floatShares: 1e9,
};
