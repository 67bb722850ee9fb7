/** A plus or minus sign is a rise, a fall, a level or only a hyphen, by the words around it. */

const RISING = /(?:涨|漲|升|增|增长|增加|上调|提高|流入)(?:幅|了|超|逾|约|近|达)?$/;
const FALLING = /(?:(?<![涨漲])跌|降|减|减少|下滑|下调|回落|亏损|流出)(?:幅|了|超|逾|约|近|达)?$/;
const COMPARED = /(?:同比|环比|環比)$/;
/** After these a percentage is a level, and calling it a rise or a fall would be untrue. */
const LEVEL =
  /(?:[率值為是至到报報于於从從由约約在幅差速比和与]|(?<!华)为|[高可已幅率]达|增长|预期|预估|预测|ROE|[CP]PI|GDP)[:：]?$/;
const OPENS_A_RANGE = /^[\d.]+%至[+-]/;

/** 歼-20 and 烈火-5型 are models, where 净利润-20亿 is a loss. */
const MODEL_NAME = /[歼运直轰苏图米伊尔安星箭号素钴碳氦铀]$/;
const MODEL_NUMBER = /^\d+[A-Z]?[”"号型]/;

const SIGN = /(?<![\d%+]|[A-Za-z](?=.[\d.]+(?![\d.%]))) ?([+-])(?=\d)/g;

function signWord(isMinus: boolean, before: string, after: string): string {
  const isPercent = /^[\d.]+%/.test(after);
  // 互联网+5G joins two things.
  if (!isMinus && /^\d+[A-Za-z]/.test(after)) return '加';
  if (isMinus && !isPercent && (MODEL_NAME.test(before) || MODEL_NUMBER.test(after))) return '';
  const bare = isMinus ? '负' : '正';
  if (OPENS_A_RANGE.test(after)) return bare;
  if ((isMinus ? FALLING : RISING).test(before)) return '';
  if (COMPARED.test(before)) return isMinus ? '下降' : '增长';
  if (!isPercent || LEVEL.test(before) || RISING.test(before) || FALLING.test(before)) return bare;
  return isMinus ? '跌' : '涨';
}

export const signsAsWords = (text: string): string =>
  text.replace(SIGN, (match, sign: string, at: number) => {
    const before = text.slice(Math.max(0, at - 8), at).replace(/[ (（]$/, '');
    const after = text.slice(at + match.length, at + match.length + 12);
    return signWord(sign === '-', before, after);
  });
