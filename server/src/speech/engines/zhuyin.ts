const table = (pairs: string): Record<string, string> =>
  Object.fromEntries(pairs.split(' ').map((pair) => pair.split(':') as [string, string]));

const INITIALS = table(
  'b:ㄅ p:ㄆ m:ㄇ f:ㄈ d:ㄉ t:ㄊ n:ㄋ l:ㄌ g:ㄍ k:ㄎ h:ㄏ j:ㄐ q:ㄑ x:ㄒ zh:ㄓ ch:ㄔ sh:ㄕ r:ㄖ z:ㄗ c:ㄘ s:ㄙ',
);
const MEDIALS = table('i:ㄧ u:ㄨ v:ㄩ');
const RIMES = table('a:ㄚ o:ㄛ e:ㄜ ai:ㄞ ei:ㄟ ao:ㄠ ou:ㄡ an:ㄢ en:ㄣ ang:ㄤ eng:ㄥ er:ㄦ');

/** Pinyin's spelling shortcuts, undone in this order. */
const SHORTCUTS: readonly (readonly [RegExp, string])[] = [
  [/^([zcs]h?|r)i$/, '$1'],
  [/^yu/, 'v'],
  [/^yi?/, 'i'],
  [/^wu?/, 'u'],
  [/^([jqx])u/, '$1v'],
  [/iong$/, 'veng'],
  [/ong$/, 'ueng'],
  [/iu$/, 'iou'],
  [/ui$/, 'uei'],
  [/(?<=[iuv])(ng?)$/, 'e$1'],
];

/** A toneless pinyin syllable in zhuyin, in which the recordings are named. */
export function zhuyinOf(pinyin: string): string {
  const full = SHORTCUTS.reduce((text, [short, long]) => text.replace(short, long), pinyin);
  const [, initial = '', medial = '', rime = ''] =
    /^([zcs]h|[^aeiouv])?([iuv])?(.*)$/.exec(full) ?? [];
  const rimeSign = rime === 'e' && medial ? 'ㄝ' : rime && (RIMES[rime] ?? '?');
  return (INITIALS[initial] ?? '') + (MEDIALS[medial] ?? '') + rimeSign;
}
