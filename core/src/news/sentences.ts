import { hasWords } from './speakable';

const OPENING_QUOTE = '“';
const CLOSING_QUOTE = '”';
const ABBREVIATION =
  /\b(?:[A-Z]|Mrs?|Ms|Dr|Inc|Ltd|Co|Corp|No|St|vs|Jan|Feb|Aug|Sept?|Oct|Nov|Dec)$/;

/** For each position, whether it lies inside a quotation that closes. */
function quotedPositions(text: string): boolean[] {
  const quoted = new Array<boolean>(text.length + 1).fill(false);
  for (const { index, 0: quotation } of text.matchAll(/“[^“”\n]*”/g)) {
    quoted.fill(true, index + 1, index + quotation.length);
  }
  return quoted;
}

/** Whole sentences with their closing marks. A decimal point or a stop inside a quotation ends none. */
export function splitSentences(text: string): string[] {
  const quoted = quotedPositions(text);
  const sentences: string[] = [];
  let start = 0;
  for (const { index, 0: mark } of text.matchAll(/[。！？；]”?|[.!?][”"]?(?= |$)|\n/g)) {
    const end = index + mark.length;
    if (quoted[end] || (mark === '.' && ABBREVIATION.test(text.slice(start, index)))) continue;
    sentences.push(text.slice(start, end));
    start = end;
  }
  return [...sentences, text.slice(start)].map((sentence) => sentence.trim()).filter(hasWords);
}

/** Drops the marks at either end that only a next or previous sentence gave meaning to. */
export function trimmed(piece: string): string {
  const bare = piece.replace(/^[\s，、：；。！？,;:”]+|[\s，、：；。,;:.“]+$/g, '');
  const isBalanced = bare.split(OPENING_QUOTE).length === bare.split(CLOSING_QUOTE).length;
  return isBalanced ? bare : trimmed(bare.replace(/[“”]/g, ''));
}

/** A figure with its sign and unit, or a Latin word. */
const UNBREAKABLE =
  /(?:\d+[年月])+\d+[月日]|[涨跌正负第]?[A-Za-z\d][A-Za-z\d.%&'/-]*[万亿千百多余]*(?:个百分点|个基点|[美港欧日]元|[元点分手股只家个倍吨年月日天])?(?:至(?=\d))?|[零一二两三四五六七八九十百千万亿]{2,}|[\ud800-\udbff]./g;
const BEGINS_A_PHRASE = /^(?:以及|并且|关于|[及与和并或将已在对向为拟])/;

/** How much it hurts the ear to break before this position. */
function breakCost(text: string, at: number): number {
  const before = text.charAt(at - 1);
  if (/[，、：；。！？,;:”]/.test(text.charAt(at))) return 5000;
  if (/[。！？；]”?$/.test(text.slice(Math.max(0, at - 2), at))) return 0;
  if (/[，,;]/.test(before)) return 4;
  if (/[：:]/.test(before)) return 6;
  if (before === '、') return 35;
  if (before === ' ') return 180;
  if (before === CLOSING_QUOTE || text.charAt(at) === OPENING_QUOTE) return 80;
  if (before === '的' || BEGINS_A_PHRASE.test(text.slice(at, at + 2))) return 100;
  if (/\d/.test(text.charAt(at)) || /[%元]|公司|集团|表示|宣布|预计/.test(text.slice(at - 2, at)))
    return 140;
  return 200;
}

const PIECE_COST = 10;
/** A word or two by themselves sound like a stammer. */
const STUB_LENGTH = 4;
const STUB_COST = 30;
const QUOTATION_COST = 60;
const UNBREAKABLE_COST = 2000;

/** Cuts a sentence into pieces of at most `limit` characters, at the gentlest set of breaks. */
export function fitted(sentence: string, limit: number): string[] {
  const text = trimmed(sentence);
  if (text.length <= limit) return [text];

  const costs = quotedPositions(text).map(
    (quoted, at) => breakCost(text, at) + (quoted ? QUOTATION_COST : 0),
  );
  for (const { index, 0: whole } of text.matchAll(UNBREAKABLE)) {
    costs.fill(UNBREAKABLE_COST, index + 1, index + whole.length);
  }

  const best = [{ cost: 0, from: 0 }];
  for (let end = 1; end <= text.length; end++) {
    // A closing comma is dropped, so it takes no room.
    const room = limit + (/[，、：；。,;: ]/.test(text.charAt(end - 1)) ? 1 : 0);
    let choice = { cost: Infinity, from: 0 };
    for (let from = Math.max(0, end - room); from < end; from++) {
      const unevenness =
        10 * (1 - (end - from) / room) ** 2 + (end - from <= STUB_LENGTH ? STUB_COST : 0);
      const cost = (best[from]?.cost ?? 0) + (from && (costs[from] ?? 0)) + PIECE_COST + unevenness;
      if (cost < choice.cost) choice = { cost, from };
    }
    best.push(choice);
  }

  const pieces: string[] = [];
  for (let end = text.length; end > 0;) {
    const from = best[end]?.from ?? 0;
    pieces.unshift(trimmed(text.slice(from, end)));
    end = from;
  }
  return pieces.filter(hasWords);
}
