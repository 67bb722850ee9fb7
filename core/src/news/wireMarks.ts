/** What a news wire wraps around a story. None of it is news. */

const URL_TAIL = String.raw`[\w\-.~:/?#@!$&*+,;=%]*[\w/=#-]`;
const ADDRESS = [
  String.raw`(?:https?://|www\.)${URL_TAIL}`,
  String.raw`\b[\w.+-]{1,64}@[\w-]+(?:\.[\w-]+)+`,
  String.raw`\b(?:[a-z\d-]{1,40}\.){1,4}(?:com|cn|net|org)\b(?:/${URL_TAIL})?`,
].join('|');
const POINTER = String.raw`(?:更多|[详詳][情细細]|全文|原文|内容|[请請]|[点點][击擊]|查看|[访訪][问問]|[阅閱][读讀]|[详詳参參]见|(?<=[情请文])见|[链鏈][接結]|[网網]址|\b(?:read more|more|details|see|link)(?: at)?)`;
const LINK = new RegExp(String.raw`(?:${POINTER}[:： ]{0,2}){0,5}(?:${ADDRESS})`, 'gi');

const OUTLET = String.raw`[\p{Script=Han}A-Za-z\d·]{0,10}`;
/** Ends in a bare 日, so that `${DAY}?` makes only that character optional. */
const DAY = String.raw`(?:\d{4}年)?\d{1,2}月\d{1,2}日`;
const STARTS = String.raw`(?<=^|[\n】\]。])\s?`;
const DATELINE = new RegExp(
  STARTS +
    '(?:' +
    [
      // 电 must not begin a word such as 电力.
      String.raw`${OUTLET}? ?${DAY} ?(?:[电電讯訊]|消息|快[讯訊]|[报報]道)(?=[,，:：(（丨|｜\s])`,
      String.raw`${OUTLET}[社网網报報]${OUTLET}?${DAY}?[电電讯訊](?![力池网子动商影视信价器气])`,
      String.raw`${OUTLET}(?:[社网網报報]|[财財][经經]|APP|e公司)[讯訊电電](?=[,，:：(（\s])`,
      String.raw`${OUTLET}${DAY}(?=[丨|｜])`,
      String.raw`《[^《》]{2,8}》\d{1,2}(?:月\d{1,2})?日[讯訊电電]`,
    ].join('|') +
    String.raw`)[,，:：丨|｜ ]*`,
  'gu',
);

const LABELS =
  '快[讯訊]|最新(?:消息)?|突[发發]|重磅|[独獨]家|要[闻聞]|速[递遞]|[电電][报報]|直播|[图圖]|[视視][频頻]|置[顶頂]|[转轉]载|更新|breaking|flash|update';
const LABEL = new RegExp(
  String.raw`${STARTS}(?:[【\[](?:\p{Script=Han}{0,4})(?:${LABELS})[】\]]|(?:[盘盤]中|市[场場]|[财財][经經])?(?:${LABELS}) ?[:：丨|｜!！]) ?`,
  'giu',
);

const ROLE =
  '(?:文章|本文|信息|消息|[数數][据據]|[资資]料|[图圖]片)?[来來]源|[责責]任[编編][辑輯]|[责責][编編]|[编編][辑輯]|作者|校[对對]|原[标標][题題]|source|editor';
const IN_BRACKETS = (inner: string) => String.raw` ?[(（\[【] ?(?:${inner}) ?[)）\]】]`;
const ANY = String.raw`[^()（）\[\]【】\n]`;
const OUTLET_NAME = `${ANY}{0,8}(?:新华社|联社|[日时晚]报|证券报|新闻|财经|快讯|时讯|(?:新华|人民|新浪|新闻|财经|证券|财富)网)`;
const CREDITS = [
  IN_BRACKETS(`${ANY}{0,12}${DAY}[电電讯訊]`),
  IN_BRACKETS(`(?:${ROLE})[:： ]${ANY}{0,60}|${ANY}{0,10}[记記]者${ANY}{0,20}|完|[图圖]|reuters`),
  IN_BRACKETS(OUTLET_NAME),
  // As a web page's title ends.
  String.raw`(?<=[^\n]{5})(?:_| - |——|[丨|｜])${OUTLET_NAME}(?=\n|$)`,
  // Whatever short aside follows the last full stop names an outlet.
  String.raw`(?<=[。！？”])${IN_BRACKETS(`(?!${ANY}*\\d[%万亿元])${ANY}{2,16}`)}(?=\n|$)`,
  String.raw`(?<=^|[\s。！？，；])(?:${ROLE}) ?[:：][^\n。，]{0,20}(?=$|[\n。，])`,
  String.raw`(?<=^|[\s。！？])(?:免[责責][声聲]明[:：]|本文[来來]自|本文[转轉]自)[^\n]*`,
  String.raw`(?:[点點][击擊](?:查看|[阅閱][读讀])|查看(?:全文|原文|[详詳]情)|[阅閱][读讀](?:全文|原文))[^\n。，]{0,6}(?=$|[\n。])`,
  // The stickers of chat apps.
  String.raw`(?:\[(?:强|赞|火|玫瑰|红包|庆祝|爱心|微笑|捂脸|抱拳|图片|表情)\])+`,
].map((pattern) => new RegExp(pattern, 'gi'));

const EXCHANGE = '(?:SH|SZ|BJ|SS|HK|US|NQ|TW|[ONT])';
const CODE = String.raw`(?:${EXCHANGE}[.:]?)?\d{5,6}(?:\.${EXCHANGE})?|[A-Z\d]{1,5}\.${EXCHANGE}`;
const BRACKETED_CODE = new RegExp(
  IN_BRACKETS(
    String.raw`(?:(?:股票|[证證]券)?代[码碼][:： ]?)?(?:${CODE})(?:[,，、/;； ]{1,2}(?:${CODE}))*`,
  ),
  'gi',
);

const CODE_AFTER_A_NAME = /(?<=\p{Script=Han}{2}) ?(?<!代码 ?)\d{5,6}\.(?:SH|SZ|BJ|HK)\b/gu;
const MARKDOWN_LINK = /\[([^[\]\n]{0,80})\]\((https?:[^()\s]*)\)/g;

/** Drops datelines and labels such as 快讯： from the start of each paragraph. */
export const withoutDateline = (text: string): string =>
  text.replace(LABEL, '').replace(DATELINE, '').replace(LABEL, '');

/** Drops links, datelines, source credits and codes in brackets. */
export const withoutWireMarks = (text: string): string =>
  CREDITS.reduce(
    (rest, credit) => rest.replace(credit, ''),
    withoutDateline(
      text
        .replace(/\*\*/g, '')
        .replace(MARKDOWN_LINK, '$1 $2 ')
        .replace(LINK, '')
        .replace(BRACKETED_CODE, '')
        .replace(CODE_AFTER_A_NAME, ''),
    ),
  );
