import { expect, it } from 'vitest';
import { hasMutedWord, mentionedStocks, mentionsIn } from '.';

const item = (title, body = '') => ({
  id: 'n',
  kind: 'LIVE',
  time: '2026-03-02T10:00:00+08:00',
  title,
  body,
});
const WATCHED = [
  ['SH', '600000', '浦发银行'],
  ['SH', '601988', '中国银行'],
  ['SZ', '000001', '平安银行'],
  ['SH', '000001', '上证指数'],
  ['SZ', '000002', '万  科Ａ'],
  ['SZ', '300024', '机器人'],
  ['SH', '600001', '*ST某某'],
].map(([market, code, name]) => ({ market, code, name }));

it.each([
  ['浦发银行业绩快报', ['浦发银行']],
  ['浦發銀行漲停', ['浦发银行']],
  ['浦发<b>银行</b>涨停', ['浦发银行']],
  ['某行(600000.SH)公告', ['浦发银行']],
  ['成交600000手，报1600000.5元', []],
  ['000001涨停', ['平安银行']],
  ['sh000001翻红', ['上证指数']],
  ['沪指翻红，万科领涨', ['上证指数', '万  科Ａ']],
  ['中国银行业协会和中国银行间市场', []],
  ['机器人板块走强', []],
  ['ST某某跌停', ['*ST某某']],
])('%s names %j', (text, names) => {
  expect(mentionedStocks(item('', text), WATCHED).map(({ name }) => name)).toEqual(names);
});

it('finds each mention once, at its longest', () => {
  const text = '万科Ａ和*ST某某';
  expect(mentionsIn(text, WATCHED).map(({ start, end }) => text.slice(start, end))).toEqual([
    '万科Ａ',
    '*ST某某',
  ]);
});

it.each([
  ['ai', 'ＡＩ概念走强', true],
  ['AI', 'He said so', false],
  ['比特幣', '比特币新高', true],
  ['*ST', '*ST某某跌停', true],
  ['span', '<span>沪指</span>', false],
  [' ', '沪指 翻红', false],
])('muting %j in %s is %s', (word, text, muted) => {
  expect(hasMutedWord(item('标题', text), [word])).toBe(muted);
});
