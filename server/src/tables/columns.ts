// Names are compared in lower case without spaces or punctuation. Where a table has two names
// for one field, the earlier name here wins.
const TEXT_NAMES = {
  code: 'tscode code 证券代码 股票代码 代码 基金代码 指数代码 stockcode securityid windcode orderbookid symbol ticker',
  market: 'exchange market 交易所 市场',
  name: 'name 证券名称 股票名称 名称 证券简称 股票简称 简称 stockname codename secname displayname',
  sector: 'sector industry 所属行业 行业 细分行业 所处行业',
  date: 'tradedate date 交易日期 日期 数据日期 发布日期 tradingday day',
  time: 'time tradetime datetime 时间 交易时间 更新时间 发布时间 timestamp 时间戳 updatetime',
  title: 'title 标题 新闻标题 headline',
  body: 'body 内容 新闻内容 摘要 content summary',
  bids: 'bids',
  asks: 'asks',
};

const flowNames = (own: string, chinese: string) =>
  `${own} ${chinese}净流入净额 今日${chinese}净流入净额 ${chinese}净流入 ${chinese}净额`;

const NUMBER_NAMES = {
  price: 'price last lastprice lastpx 最新价 现价 最新 当前价 current trade',
  close: 'close closeprice 收盘 收盘价',
  prevClose:
    'prevclose preclose previousclose precloseprice preclosepx lastclose 昨收 昨收价 昨收盘 前收盘 前收盘价',
  open: 'open openprice openpx 今开 开盘 开盘价',
  high: 'high highprice highpx 最高 最高价',
  low: 'low lowprice lowpx 最低 最低价',
  change: 'change 涨跌额 涨跌',
  changePct: 'changepct pctchg pctchange 涨跌幅 涨幅 今日涨跌幅',
  volume: 'volume vol totalvolumetrade 成交量 总量 总手',
  amount: 'amount money totalvaluetrade totalturnover 成交额 成交金额 总金额 金额',
  turnoverRate: 'turnoverrate turn 换手率 换手',
  volumeRatio: 'volumeratio 量比',
  orderRatio: 'orderratio 委比',
  outerVol: 'outervol 外盘',
  innerVol: 'innervol 内盘',
  limitUp: 'limitup highlimit uplimit 涨停价 涨停',
  limitDown: 'limitdown lowlimit downlimit 跌停价 跌停',
  floatShares: 'floatshares floatshare 流通股本 流通股 流通a股',
  floatValue: 'floatvalue circmv 流通市值',
  mainNetFlow: flowNames('mainnetflow', '主力'),
  xlNet: flowNames('xlnet', '超大单'),
  lNet: flowNames('lnet', '大单'),
  mNet: flowNames('mnet', '中单'),
  sNet: flowNames('snet', '小单'),
  xlBuy: 'buyelgamount',
  xlSell: 'sellelgamount',
  lBuy: 'buylgamount',
  lSell: 'selllgamount',
  mBuy: 'buymdamount',
  mSell: 'sellmdamount',
  sBuy: 'buysmamount',
  sSell: 'sellsmamount',
};

export const BOOK_LEVELS = [1, 2, 3, 4, 5] as const;
export type BookSide = 'bid' | 'ask';
type BookField = `${BookSide}${(typeof BOOK_LEVELS)[number]}${'' | 'Vol'}`;

const BOOK_NAMES = BOOK_LEVELS.flatMap((level) =>
  (['bid', 'ask'] as const).flatMap((side): [BookField, string][] => {
    const [word, order] = side === 'bid' ? ['买', `buy${level}`] : ['卖', `sell${level}`];
    const [own, han, digit] = [side + level, word + '一二三四五'.charAt(level - 1), word + level];
    return [
      [
        `${side}${level}`,
        `${own} ${order} ${own}price ${side}price${level} ${han} ${han}价 ${digit} ${digit}价`,
      ],
      [
        `${side}${level}Vol`,
        `${own}vol ${order}vol ${own}volume ${side}vol${level} ${side}volume${level} ${han}量 ${digit}量`,
      ],
    ];
  }),
);

export type NumberField = keyof typeof NUMBER_NAMES | BookField;
export type Field = keyof typeof TEXT_NAMES | NumberField;

export const isNumberField = (field: Field): field is NumberField => !(field in TEXT_NAMES);

const FIELDS = new Map(
  [...Object.entries({ ...TEXT_NAMES, ...NUMBER_NAMES }), ...BOOK_NAMES].flatMap(([field, names]) =>
    names.split(' ').map((name, rank) => [name, { field: field as Field, rank }] as const),
  ),
);

/** What a header or a cell says of its unit: `万手` is a magnitude of 10,000 and a base of 100. */
export interface Unit {
  magnitude?: number | undefined;
  /** Shares or yuan in one unit. */
  base?: number | undefined;
}

const MAGNITUDES: Record<string, number> = { 千: 1e3, 万: 1e4, 百万: 1e6, 亿: 1e8 };
const UNIT = /^(百万|[千万亿])?(?:(手|lots?)|(股|元\/股|元|shares?|yuan|cny|rmb|%))?$/i;

export function parseUnit(text: string): Unit | undefined {
  const [whole, magnitude, lots, ones] = UNIT.exec(text.trim()) ?? [];
  if (!whole) return undefined;
  return { magnitude: MAGNITUDES[magnitude ?? ''], base: lots ? 100 : ones ? 1 : undefined };
}

// These names belong to one source each, or to this product, and so carry their unit.
const IMPLIED_UNITS: [RegExp, Unit][] = [
  [/^(floatshare|circmv|(buy|sell)\w+amount)$/, { magnitude: 1e4, base: 1 }],
  [/^(floatshares|floatvalue|mainnetflow|(xl|l|m|s)net)$|净流入净额$/, { base: 1 }],
  [/^(buy|sell)\dvol$/, { base: 1 }],
  [/^总手$/, { base: 100 }],
];

export interface Column extends Unit {
  field: Field;
  index: number;
  header: string;
  /** The header as it is compared. */
  name: string;
}

function recognise(header: string) {
  const text = header.normalize('NFKC').toLowerCase().replace(/["']/g, '').trim();
  const [, before = text, unitText] = /^(.+?)\s*[([/]([^)\]]*)[)\]]?$/.exec(text) ?? [];
  const stated = unitText === undefined ? undefined : parseUnit(unitText);
  // 收盘价(前复权) and 成交额(美元) are not the columns that they begin like.
  if (unitText !== undefined && !stated) return undefined;
  const name = before.replace(/[^\p{L}\p{N}]/gu, '');
  const known = FIELDS.get(name);
  const unit = stated ?? IMPLIED_UNITS.find(([names]) => names.test(name))?.[1];
  return known && { ...known, ...unit, name };
}

const LONGEST_HEADER = 60;

export type Columns = ReadonlyMap<Field, Column>;

/** The best column for each field that the headers name. Unknown headers are passed over. */
export function findColumns(headers: readonly string[]): Columns {
  const best = new Map<Field, Column & { rank: number }>();
  headers.forEach((header, index) => {
    const found = header.length <= LONGEST_HEADER ? recognise(header) : undefined;
    if (found && found.rank < (best.get(found.field)?.rank ?? Infinity)) {
      best.set(found.field, { ...found, index, header });
    }
  });
  return best;
}
