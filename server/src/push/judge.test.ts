import { beijingIso } from '@stock-voice-alert/core/calendar';
import { expect, it } from 'vitest';
import { alertOn } from '../accounts/accounts.testkit';
import { MarketState } from '../feed/marketState';
import { Judge } from './judge';

const NOW = Date.parse('2026-03-02T10:00:00+08:00');
const every = (lastTriggeredAt?) => [alertOn('a', { repeat: 'EVERY', lastTriggeredAt })];

function judging() {
  const judge = new Judge(new MarketState({ feed: 'live', startAt: NOW, wallClock: () => 0 }));
  const firesAt = (price) => {
    const outcomes = [];
    const quote = { code: '600000', market: 'SH', time: beijingIso(NOW), price } as const;
    judge.judge('SH600000', quote, NOW, outcomes);
    return outcomes.map((outcome) => outcome.userId);
  };
  return { judge, firesAt };
}

it('keeps apart two users whose alerts have the same id', () => {
  const { judge, firesAt } = judging();
  judge.setAlerts('li', [alertOn('a')]);
  judge.setAlerts('zhao', [alertOn('a', { threshold: 11 })]);
  expect([10, 11, 12].map(firesAt)).toEqual([['li'], ['zhao'], []]);
});

it('does not repeat a firing that a device saw first', () => {
  const { judge, firesAt } = judging();
  judge.setAlerts('li', every());
  firesAt(9.9);
  judge.setAlerts('li', every(beijingIso(NOW)));
  judge.setAlerts('guest', every('2026-02-27T10:00:00+08:00'));
  expect([10.01, 9.9, 10.01].map(firesAt)).toEqual([[], [], ['li', 'guest']]);
});

it("stays armed when a device's copy of its own firing comes after the price fell back", () => {
  const { judge, firesAt } = judging();
  judge.setAlerts('li', every());
  expect([10.01, 9.9].map(firesAt)).toEqual([['li'], []]);
  judge.setAlerts('li', every(beijingIso(NOW + 300)));
  expect(firesAt(10.01)).toEqual(['li']);
});
