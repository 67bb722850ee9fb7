import { Converter } from 'opencc-js/t2cn';
import { DATES_AND_TIMES } from './datesAndTimes';
import { INDEX_NAMES, NUMBERS, THOUSANDS } from './numbers';
import { FULL_STOP, PAUSE, pattern, rewritten, type Rewrite } from './rewrite';
import { RANGES_AND_SIGNS } from './signs';

const fromTaiwan = Converter({ from: 'tw', to: 'cn' });
/** These are right in Simplified text too, and the converter would make other words of them. */
const KEPT = /(么|乾(?=[照景元])|(?<=[显卓原巨专])著)/;
const toSimplified = (text: string): string =>
  text
    .split(KEPT)
    .map((part, index) => (index % 2 === 0 ? fromTaiwan(part) : part))
    .join('');

/** NFKC would turn each of these into something that joins the digits beside it. */
const BEFORE_FOLDING: readonly Rewrite[] = [
  [/[\p{Cf}\p{Co}]/gu, ''],
  [/，/g, '、'],
  [/㎡|m²/g, '平方米'],
  [/㎥|m³/g, '立方米'],
  [/²/g, '的平方'],
  [/³/g, '的立方'],
  [/℃/g, '摄氏度'],
  [/\p{No}/gu, '、$&、'],
];

const TIDYING: readonly Rewrite[] = [
  [/\s+/g, ' '],
  [/⁄/g, '/'],
  [/[〜∼]/g, '~'],
  [/− ?|[‐‑‒–]/g, '-'],
  [/(?<=\d[%万亿元年月日]*)—(?=\d)/g, '-'],
  [/(?<![\dA-Za-z.\p{Script=Han}])\.(?=\d)|(?<=[涨跌升负])\.(?=\d)/gu, '0.'],
  // 买一100手 must not run together as 一一百.
  [/(?<=[零一二三四五六七八九十])(?=\d)/g, PAUSE],
  [/(?<=\d) (?=\d)/g, PAUSE],
];

const SYMBOLS: readonly Rewrite[] = [
  [/\*(?=ST)/gi, '星'],
  [/(?<=\d) ?(?:bps?|BPs?)(?![A-Za-z])/g, '个基点'],
  [/(?<=\d) ?cm(?![a-z])/gi, '厘米'],
  [/(?<=\d) ?pcts?(?![A-Za-z])/g, '个百分点'],
  [/(?<=\d) ?[×*] ?(?=\d)/g, '乘'],
  [/(?<=[元吨桶股次])\/(?=[股吨桶克斤盎磅份手张年月日天人台平千公升])/g, '每'],
  [/≥|>=/g, '大于等于'],
  [/≤|<=/g, '小于等于'],
  [/>(?= ?[-+]?\d)/g, '大于'],
  [/<(?= ?[-+]?\d)/g, '小于'],
  [/≈|(?<!\d[^ 、]{0,3} ?)~(?=\d)/g, '约'],
  [/=/g, '等于'],
  [/±/g, '正负'],
  [/°C?/g, '度'],
  [/&/g, '和'],
  [/α/g, '阿尔法'],
  [/β/g, '贝塔'],
  [/〇/g, '零'],
];

const PUNCTUATION: readonly Rewrite[] = [
  [/(?<=[A-Za-z\p{Script=Han}])[-.·'](?=[A-Za-z])|[·“”‘’"'《》「」『』]/gu, ' '],
  [/[。!?;.]/g, FULL_STOP],
  [pattern`[^\p{Script=Han}A-Za-z ${FULL_STOP}]`, PAUSE],
  [/(?<![A-Za-z]) +| +(?![A-Za-z ])/g, ''],
  [pattern`${PAUSE}*${FULL_STOP}[${PAUSE}${FULL_STOP}]*`, FULL_STOP],
  [pattern`${PAUSE}+`, PAUSE],
  [pattern`^[${PAUSE}${FULL_STOP}]|[${PAUSE}${FULL_STOP}]$`, ''],
];

/**
 * Words a sentence for speech. It may be in either script; the result holds only Simplified
 * characters, Latin words, ， and 。, and is empty when there is nothing to say.
 */
export function spokenWords(text: string): string {
  const folded = toSimplified(rewritten(text, BEFORE_FOLDING).normalize('NFKC'));
  return rewritten(folded, [
    ...TIDYING,
    THOUSANDS,
    INDEX_NAMES,
    ...SYMBOLS,
    ...DATES_AND_TIMES,
    ...RANGES_AND_SIGNS,
    ...NUMBERS,
    ...PUNCTUATION,
  ]);
}
