import { execFileSync } from 'node:child_process';
import { readFileSync } from 'node:fs';
import Papa from 'papaparse';
import { expect, test } from './support';

const DATA = '../shared/real-data';
const TICKS = `${DATA}/ticks/2022-06-01_000400.SZ.csv`;
const TEN = '2022-06-01T10:00:00+08:00';

const ticksBetween = (from: string, to: string) =>
  Papa.parse<Record<string, string>>(readFileSync(TICKS, 'utf8'), { header: true }).data.filter(
    ({ time = '' }) => time >= from && time <= to,
  );

test('a replayed stock can be added, and its recorded prices are heard', async ({
  serve,
  open,
  page,
}) => {
  const server = await serve({ clock: TEN, args: ['--replay', TICKS] });
  const app = await open(server, {
    language: 'zh-Hans',
    settings: { intervalSec: 10, items: ['price'] },
  });
  await page.getByRole('button', { name: /^添加/ }).first().click();
  await page.getByRole('searchbox').fill('000400');
  await page.getByRole('button', { name: /添加.*000400/ }).click();
  await expect(page.getByText('历史回放').first()).toBeVisible();

  await app.play();
  const heard = await app.waitToHear(/\d+\.\d+/, { count: 2 });
  const recorded = ticksBetween('10:00:00', '10:02:00').map(({ price }) => Number(price));
  for (const { text } of heard) expect(recorded).toContain(Number(/\d+\.\d+/.exec(text)?.[0]));
});

test('after an import, pushed ticks set off an alert that is heard', async ({
  serve,
  open,
  page,
}) => {
  const server = await serve({ feed: 'push', clock: TEN });
  const files = [`${DATA}/reference/stock_list_2026-02.csv`, `${DATA}/daily`];
  const printed = execFileSync('npm', ['run', 'import', '--', '--data', server.dataDir, ...files]);
  expect(String(printed)).toContain('5,485 stocks');
  await expect
    .poll(() => server.get('/search?q=xjdq'))
    .toContainEqual(expect.objectContaining({ name: '许继电气' }));

  const [first = {}, ...later] = ticksBetween('10:00:00', '10:30:00');
  const threshold = Math.max(...later.map(({ price }) => Number(price)));
  expect(threshold).toBeGreaterThan(Number(first.price));
  await server.push('quotes', [first]);
  const stock = { code: '000400', market: 'SZ', name: '许继电气' } as const;
  const app = await open(server, {
    language: 'zh-Hans',
    watchlist: [stock],
    alerts: [{ code: stock.code, market: stock.market, type: 'PRICE_ABOVE', threshold }],
  });
  await app.play();
  await app.waitToHear(/许继电气/);
  await expect(page.getByText(Number(first.price).toFixed(2)).first()).toBeVisible();

  await server.push(
    'quotes',
    later.slice(0, later.findIndex(({ price }) => Number(price) === threshold) + 1),
  );
  await app.waitToHear(new RegExp(`许继电气.*涨到.*${threshold}`));
  await expect
    .poll(async () => (await app.stored()).alerts)
    .toMatchObject([{ state: 'TRIGGERED' }]);
});

for (const [file, ids, missed] of [
  ['tongdaxin.EBK', 'SH600000 SZ000001 SH000001 SZ300750 SH510300'],
  ['tonghuashun.xls', 'SH600000 SZ000001 SZ000002'],
  ['spreadsheet.csv', 'SH600000 SZ000001 SZ002594'],
  ['pasted.txt', 'SH600000 SZ000001 SH600519 SZ300750', '123'],
]) {
  test(`${file} is imported in order`, async ({ serve, open, page }) => {
    const app = await open(await serve());
    await page.getByRole('button', { name: 'Import a list' }).click();
    const chooser = page.waitForEvent('filechooser');
    await page.getByRole('button', { name: 'Import from a file' }).click();
    await (await chooser).setFiles(`../shared/watchlists/${file}`);
    await expect(page.getByText(/^\d recognised/)).toBeVisible();
    await expect(page.getByText(missed ?? 'not recognised', { exact: !!missed })).toHaveCount(
      missed ? 1 : 0,
    );
    await page.getByRole('button', { name: /^Add \d stocks/ }).click();
    await expect
      .poll(async () => (await app.stored()).watchlist.map(({ id }) => id).join(' '))
      .toBe(ids);
  });
}
