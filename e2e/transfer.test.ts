import { expect, PINGAN, PUFA, test } from './support';

test('a pasted list is previewed, and only what is ticked is added', async ({
  serve,
  open,
  page,
  context,
}) => {
  const app = await open(await serve());
  await page.getByRole('button', { name: 'Import a list' }).click();
  await page.getByRole('button', { name: 'Preview' }).click();
  await expect(page.getByText('There are no codes or names in it.')).toBeVisible();

  const pasted = '６０００００，贵州茅台、上证指数 000001\n300750.SZ 123';
  await page.getByRole('textbox').fill(pasted);
  await page.getByRole('button', { name: 'Back' }).click();
  await page.getByRole('button', { name: 'Cancel' }).click();

  await context.setOffline(true);
  await page.getByRole('button', { name: 'Preview' }).click();
  await expect(page.getByText('Could not look the stocks up')).toBeVisible();
  await context.setOffline(false);
  await page.getByRole('button', { name: 'Change the list' }).click();
  await expect(page.getByRole('textbox')).toHaveValue(pasted);

  await page.getByRole('button', { name: 'Preview' }).click();
  await expect(page.getByText('1 not recognised')).toBeVisible();
  await page.getByRole('checkbox', { name: /宁德时代/ }).click();
  await page.getByRole('button', { name: 'Add 3 stocks' }).click();
  await expect(page.getByRole('button', { name: 'Play', exact: true })).toBeVisible();
  await expect
    .poll(async () => (await app.stored()).watchlist.map(({ id }) => id))
    .toEqual(['SH600000', 'SH600519', 'SH000001']);
});

test('an exported file brings the list to another device, nicknames included', async ({
  serve,
  open,
  page,
  browser,
}) => {
  const server = await serve();
  const watchlist = [PINGAN, { ...PUFA, nickname: '=小浦' }];
  await open(server, { watchlist });
  await page.getByRole('button', { name: /^Edit/ }).click();
  await page.getByRole('button', { name: 'Import and export' }).click();
  const download = page.waitForEvent('download');
  await page.getByRole('button', { name: 'Save as a CSV file' }).click();
  const file = await (await download).path();

  const other = await open(server, { page: await browser.newPage() });
  await other.page.getByRole('button', { name: 'Import a list' }).click();
  const chooser = other.page.waitForEvent('filechooser');
  await other.page.getByRole('button', { name: 'Import from a file' }).click();
  await (await chooser).setFiles(file);
  await other.page.getByRole('button', { name: 'Add 2 stocks' }).click();
  await expect.poll(async () => (await other.stored()).watchlist).toMatchObject(watchlist);
  await other.page.close();
});
