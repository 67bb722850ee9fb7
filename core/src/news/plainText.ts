import { Parser } from 'htmlparser2';

const UNSEEN = new Set(['script', 'style', 'head', 'noscript', 'iframe', 'svg', 'figcaption']);
const BLOCK = /^(p|div|br|hr|li|tr|h[1-6]|blockquote|section|article|pre)$/;
const CELL = /^t[dh]$/;
/** As in `PE<PB`, which an HTML parser would swallow as a tag that never ends. */
const LESS_THAN = /<(?![!?]|\/?[a-z][\w:-]*(?:\s[^<>]*)?\/?>)/gi;
const INVISIBLE = /[\p{Cf}\ufe00-\ufe0f\u20e3\ufffc\ufffd]|(?![\n\t\r])\p{Cc}/gu;

/** The words that a browser would show, a paragraph a line. */
export function plainText(markup: string): string {
  let text = '';
  let unseenDepth = 0;
  const edge = (step: number) => (tag: string) => {
    if (UNSEEN.has(tag)) unseenDepth += step;
    else if (BLOCK.test(tag)) text += '\n';
    else if (CELL.test(tag)) text += ' ';
  };
  new Parser({
    onopentagname: edge(1),
    onclosetag: edge(-1),
    ontext: (words) => {
      if (unseenDepth === 0) text += words;
    },
  }).end(markup.replace(/<!\[CDATA\[|\]\]>/g, '').replace(LESS_THAN, '&lt;'));
  return text
    .replace(INVISIBLE, '')
    .split(/[\r\n]+/)
    .map((line) => line.replace(/\s+/g, ' ').trim())
    .filter(Boolean)
    .join('\n');
}
