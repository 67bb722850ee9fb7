const DIGITS = '零一二三四五六七八九';
const PLACES = { 十: 10n, 百: 100n, 千: 1000n };

export const digitsOf = (words) => [...words].map((word) => DIGITS.indexOf(word)).join('');

function wholeOf(words) {
  for (const [scale, size] of [
    ['亿', 10n ** 8n],
    ['万', 10n ** 4n],
  ]) {
    const at = words.lastIndexOf(scale);
    if (at >= 0) return wholeOf(words.slice(0, at)) * size + restOf(words.slice(at + 1), size);
  }
  for (const [place, size] of Object.entries(PLACES).reverse()) {
    const at = words.indexOf(place);
    if (at < 0) continue;
    return (at === 0 ? 1n : wholeOf(words.slice(0, at))) * size + restOf(words.slice(at + 1), size);
  }
  if (words.length !== 1) throw new Error(`Not a number: ${words}`);
  return BigInt(digitsOf(words.replace('两', '二')));
}

/** As a listener takes it: a bare digit fills the next place down, so 一万二 is 12000. */
function restOf(words, size) {
  if (words === '') return 0n;
  if (words.startsWith('零')) return wholeOf(words.slice(1));
  return words.length === 1 && words !== '十' ? (wholeOf(words) * size) / 10n : wholeOf(words);
}

/** The decimal that a listener would write down. It shares nothing with the code under test. */
export function readBack(words) {
  const [whole, fraction] = words.split('点');
  return String(wholeOf(whole)) + (fraction === undefined ? '' : `.${digitsOf(fraction)}`);
}
