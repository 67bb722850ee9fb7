import { count, digitByDigit, quantity } from './numerals';
import { pattern, type Rewrite } from './rewrite';

const YEAR = String.raw`(?:19|20)\d\d`;
const MONTH = String.raw`(?:0?[1-9]|1[0-2])`;
const DAY = String.raw`(?:0?[1-9]|[12]\d|3[01])`;
const CLOCK = String.raw`([01]?\d|2[0-4]):([0-5]\d)(?::([0-5]\d))?`;
const AFTER_A_YEAR = '(?:年|财年|[上下]?半年|中报|[一二三四]季|赛季|版|届|Q[1-4]|H[12])';

const sixtieths = (digits: string): string =>
  (/^0[1-9]/.test(digits) ? '零' : '') + quantity(digits);

function clockWords(hour: string, minute: string, second = '00'): string {
  if (minute === '00' && second === '00') return `${count(hour)}点整`;
  return `${count(hour)}点${sixtieths(minute)}分${second === '00' ? '' : `${sixtieths(second)}秒`}`;
}

export const DATES_AND_TIMES: readonly Rewrite[] = [
  [pattern`(?<![\d.])(19|20)(\d\d)/(\d\d)(?=年度|财年|赛季)`, '$1$2至$1$3'],
  [pattern`(?<![\d.])(${YEAR})([-/.])(${MONTH})\2(${DAY})(?!\d)日?(?:T(?=\d))?`, '$1年$3月$4日'],
  [pattern`(?<=\d:\d\d) ?[-~] ?(?=\d\d?:\d\d)`, '至'],
  [pattern`(?<=\d日) ?[-~] ?(?=${YEAR}年|\d\d?[月日])`, '至'],
  [pattern`(?<![\d.])(${YEAR}年?) ?[-~/] ?(?=${YEAR}${AFTER_A_YEAR})`, '$1至'],
  [
    pattern`(?<![\d.])(${YEAR})(?=(?:[至到、和与及]${YEAR})* ?${AFTER_A_YEAR})`,
    ([year = '']) => digitByDigit(year),
  ],
  [pattern`(?<=(?:比例|比值|比率|之比|跌比|按|按照)[为是约:]? ?\d+):(?=\d)`, '比'],
  [
    pattern`(?<![\d.]|\d:)${CLOCK}(?![\d%]|\.\d)(?:分(?![时析别红]))?`,
    ([hour = '', minute = '', second]) => clockWords(hour, minute, second),
  ],
  [pattern`(?<=\d[点时])(0[1-9])(?=分)`, ([minute = '']) => sixtieths(minute)],
  [pattern`(?<![\d.])0(?=\d[月日号时点])`, ''],
];
