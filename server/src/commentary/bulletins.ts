import { money, type Phrase, percentMove } from '@stock-voice-alert/core/phrasing';
import { type Copy, joined, phrase } from './copy';
import {
  againstYesterday,
  breadthLine,
  indexGap,
  indexLevel,
  indexMove,
  scopeOf,
  sectorLine,
  sectorMean,
  sectorName,
  stockLine,
  turnoverLine,
  within,
} from './lines';
import type { Breadth, IndexLevel, Overview } from './overview';
import type { Bulletin, Summary } from './rundown';

const OPENERS: Record<Summary['topic'], Phrase[]> = {
  auction: [{ zh: '集合竞价结束', en: 'The opening auction is over' }],
  open: [{ zh: '早盘开始交易', yue: '早市开始交易', en: 'Trading is under way' }],
  lunch: [{ zh: '午间收盘', yue: '中午收市', en: 'At the lunch break' }],
  close: [{ zh: '今日收盘', yue: '今日收市', en: 'At the close' }],
  pulse: [
    { zh: '来看盘面', yue: '睇下大市', en: 'A look at the market' },
    { zh: '最新行情', yue: '最新市况', en: 'The latest prices' },
    { zh: '盘中速览', yue: '大市速递', en: 'In brief' },
    { zh: '再看大盘', yue: '再睇大市', en: 'Back to the market' },
    { zh: '此刻的盘面', yue: '而家嘅市况', en: 'As things stand' },
  ],
};

/** One line of a pulse takes turns among sectors and stocks, on the side that the market is on. */
function spotlight(breadth: Breadth, turn: number): Phrase | undefined {
  const [main, other] =
    breadth.fallers > breadth.risers ? (['worst', 'best'] as const) : (['best', 'worst'] as const);
  const lines = [sectorLine(breadth, main), stockLine(breadth, main), sectorLine(breadth, other)];
  const told = lines.filter((line) => line !== undefined);
  return told[turn % told.length];
}

function breadthLines(topic: Summary['topic'], breadth: Breadth, turn: number): Copy['body'] {
  if (topic === 'auction') return [breadthLine(breadth, 'opening'), sectorLine(breadth, 'best')];
  const isClose = topic === 'close';
  const counts = [
    breadthLine(breadth, isClose ? 'closed' : 'trading'),
    turnoverLine(breadth, isClose),
  ];
  if (topic === 'open' || topic === 'pulse') return [...counts, spotlight(breadth, turn)];
  return [
    ...counts,
    sectorLine(breadth, 'best'),
    sectorLine(breadth, 'worst'),
    stockLine(breadth, 'best'),
    stockLine(breadth, 'worst'),
  ];
}

function summary(topic: Summary['topic'], { indexes, breadth }: Overview, turn: number): Copy {
  const move = topic === 'auction' ? indexGap : indexMove;
  const [first, ...others] = indexes;
  const [headline, ...body] = [
    first && joined([move(first), indexLevel(first)]),
    joined(others.map(move)),
    ...(breadth ? breadthLines(topic, breadth, turn) : []),
  ].filter((line) => line !== undefined);
  const opener = OPENERS[topic][turn % OPENERS[topic].length];
  const title = phrase((say) => {
    const [before, after] = [opener, headline].map((part) => (part ? say(part) : ''));
    return { zh: `${before}，${after}`, en: `${before}: ${after}` };
  });
  return { title, body };
}

/** Red is up on the mainland and in Taiwan, but not in Hong Kong. */
const TURNS: Record<'up' | 'down', Phrase[]> = {
  up: [
    { zh: '翻红', yue: '倒升', en: 'turns higher' },
    { zh: '由跌转涨', yue: '由跌转升', en: 'moves back above its last close' },
  ],
  down: [
    { zh: '翻绿', tw: '翻黑', yue: '倒跌', en: 'turns lower' },
    { zh: '由涨转跌', yue: '由升转跌', en: 'slips below its last close' },
  ],
};

function indexTurn(turned: readonly IndexLevel[], turn: number): Copy {
  const headlines = turned.map(({ name, changePct }) => {
    const ways = TURNS[changePct > 0 ? 'up' : 'down'];
    const way = ways[turn % ways.length] ?? percentMove(changePct);
    return phrase((say) => ({ zh: say(name) + say(way), en: `${say(name)} ${say(way)}` }));
  });
  const standing = (index: IndexLevel) =>
    turned.length > 1
      ? indexMove(index)
      : phrase((say) => ({
          zh: `现${say(percentMove(index.changePct))}`,
          en: `now ${say(percentMove(index.changePct))}`,
        }));
  return {
    title: joined(headlines) ?? { zh: '', en: '' },
    body: turned.map((index) => joined([standing(index), indexLevel(index)])),
  };
}

/** Words a bulletin. `turn` counts the earlier ones of its topic, and varies the wording. */
export function copyOf(bulletin: Bulletin, overview: Overview, turn: number): Copy {
  switch (bulletin.topic) {
    case 'turn':
      return indexTurn(bulletin.indexes, turn);
    case 'leader': {
      const { breadth, sector } = bulletin;
      const [name, former] = [sectorName(sector.name), sectorName(bulletin.former)];
      const overtakes = phrase((say) =>
        turn % 2 === 0
          ? {
              zh: `${say(name)}接替${say(former)}领涨`,
              yue: `${say(name)}取代${say(former)}领升`,
              en: `${say(name)} takes the lead from ${say(former)}`,
            }
          : {
              zh: `${say(name)}涨幅超过${say(former)}，升到首位`,
              yue: `${say(name)}升幅超过${say(former)}，排第一`,
              en: `${say(name)} passes ${say(former)} to rank first`,
            },
      );
      const mean = phrase((say) => ({
        zh: say(name) + say(sectorMean(sector)),
        en: `${say(name)} is ${say(sectorMean(sector))}`,
      }));
      return {
        title: breadth.scope === 'part' ? within(breadth, overtakes) : overtakes,
        body: [mean],
      };
    }
    case 'turnover': {
      const { breadth, passed } = bulletin;
      const title = phrase((say) => ({
        zh: `${say(scopeOf(breadth))}成交额${turn % 2 === 0 ? '突破' : '超过'}${say(money(passed))}`,
        en: `Turnover in ${say(scopeOf(breadth))} ${turn % 2 === 0 ? 'passes' : 'tops'} ${say(money(passed))}`,
      }));
      const share = againstYesterday(breadth, false);
      const soFar =
        share && phrase((say) => ({ zh: `目前${say(share)}`, en: `That is ${say(share)}` }));
      return { title, body: [soFar] };
    }
    default:
      return summary(bulletin.topic, overview, turn);
  }
}
