import { count, digitByDigit, quantity } from './numerals';
import { NUMBER, PAUSE, pattern, type Rewrite, type Surroundings } from './rewrite';

const HAN = String.raw`\p{Script=Han}`;
const MEASURE = `[美港欧日]?元|英镑|手|股(?![价票份东权市吧本])|[吨辆户份笔桶艘架枚]|平方|立方|公[里斤顷]|千[克瓦米]|盎司`;
/** These also begin names, as in 600895张江高科 and 600309万华化学. */
const DOUBTFUL_MEASURE = '[万亿千百人天张家台点个名次件米套只倍位条项克余多]';

const MEASURE_AHEAD = new RegExp(`^ ?[万亿余多]*(?:${MEASURE}|${DOUBTFUL_MEASURE}(?!${HAN}))`, 'u');
const DOUBTFUL_MEASURE_AHEAD = new RegExp(`^ ?${DOUBTFUL_MEASURE}`, 'u');
const COUNTED_AHEAD =
  /^ ?(?:年|周|成|分钟|小时|秒|连|轮|种|大|档|根|块|毛|蚊|日(?:新|均|内|线|累))/;
const LISTED_CODE = /^(?:30|60|68|92)(?!\d*000$)/;

function isMeasured(digits: string, { after }: Surroundings): boolean {
  return (
    MEASURE_AHEAD.test(after) || (DOUBTFUL_MEASURE_AHEAD.test(after) && !LISTED_CODE.test(digits))
  );
}

function isIdentifier(digits: string, around: Surroundings): boolean {
  if (/^0\d/.test(digits)) return true;
  const codeOrMobile = /^(?:\d{6}|1\d{10})$/.test(digits);
  const startsRange = /^至\d{6,}[元手股]/.test(around.after);
  return (
    codeOrMobile && !startsRange && !around.before.endsWith('负') && !isMeasured(digits, around)
  );
}

function isCounted(digits: string, around: Surroundings): boolean {
  if (/(?:第|分之|[A-Za-z])$/.test(around.before)) return false;
  if (/(?:连续|近|过去)$/.test(around.before)) return true;
  return isMeasured(digits, around) || COUNTED_AHEAD.test(around.after);
}

function numberWords(written: string, around: Surroundings): string {
  if (written.includes('.')) return quantity(written);
  if (isIdentifier(written, around)) return digitByDigit(written);
  return isCounted(written, around) ? count(written) : quantity(written);
}

/** Leaves 123,456 in a form that is not taken for a code once its commas are gone. */
const QUANTITY_MARK = '\uE000';

export const THOUSANDS: Rewrite = [
  pattern`(?<![\d.])([1-9]\d{0,2}(?:,\d{3})+)(?!\d)(\.\d+)?( ?[-~%‰万亿元])?`,
  ([grouped = '', fraction = '', next = QUANTITY_MARK]) =>
    grouped.replaceAll(',', '') + fraction + next,
];

/** The number in an index's name is never a year, nor the start of a range. */
export const INDEX_NAMES: Rewrite = [
  pattern`(?<=(?:沪深|[上中深国北]证|科创|创业板|标普|纳指|日经)A?)([1-9]\d?\d?0|225)(?![\d%点家只万亿]|\.\d)`,
  ([size = ''], { after }) => quantity(size) + (/^ ?[-+]?\d/.test(after) ? PAUSE : ''),
];

export const NUMBERS: readonly Rewrite[] = [
  [pattern`(${NUMBER}) ?%`, ([size = '']) => `百分之${quantity(size)}`],
  [pattern`(${NUMBER}) ?‰`, ([size = '']) => `千分之${quantity(size)}`],
  [
    pattern`(?<![\d./])([1-9]\d?)/([1-9]\d{0,2})(?![\d/日]|\.\d)`,
    ([part = '', whole = '']) =>
      Number(part) < Number(whole) && (Number(whole) <= 10 || whole === '100')
        ? `${quantity(whole)}分之${quantity(part)}`
        : part + PAUSE + whole,
  ],
  [pattern`(?<=\d):(?=\d)`, '比'],
  [
    pattern`(\d+(?:\.\d+)*)(${QUANTITY_MARK})?`,
    ([written = '', grouped], around) =>
      grouped ? quantity(written) : numberWords(written, around),
  ],
];
