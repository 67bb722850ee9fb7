import Nzh from 'nzh/cn';

const DIGIT_WORDS = '零一二三四五六七八九';
/** 万亿 is the largest scale in use, so longer runs are not quantities. */
const LONGEST_QUANTITY = 16;
const TWO_BEFORE_A_SCALE = /二(?=千)|(?<![十零])二(?=[万亿])/g;

/** 600000 as 六零零零零零. */
export const digitByDigit = (digits: string): string =>
  digits.replace(/\d/g, (digit) => DIGIT_WORDS.charAt(Number(digit)));

/** An unsigned decimal as a quantity: 22000.05 is 两万两千点零五. No digit is rounded or dropped. */
export function quantity(decimal: string): string {
  const [written = '', ...fractions] = decimal.split('.');
  const whole = written.replace(/^0+(?=\d)/, '');
  const wholeWords =
    whole.length > LONGEST_QUANTITY
      ? digitByDigit(whole)
      : Nzh.encodeS(whole).replace(TWO_BEFORE_A_SCALE, '两');
  return [wholeWords, ...fractions.map(digitByDigit)].join('点');
}

/** A number of things: as a quantity, but a lone 2 is 两. */
export const count = (decimal: string): string =>
  Number(decimal) === 2 && !decimal.includes('.') ? '两' : quantity(decimal);
