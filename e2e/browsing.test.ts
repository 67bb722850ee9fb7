import type { Page } from '@playwright/test';
import { expect, PINGAN, PUFA, test } from './support';
import { targetOf } from './support/screens';

const heading = (page: Page, name: string) => page.getByRole('heading', { name, exact: true });

test('Back, Forward and a reload stay in the app, and keep typed text', async ({ serve, open }) => {
  const { page } = await open(await serve(), { watchlist: [PUFA] });
  await targetOf(page, '浦发银行').click();
  await expect(page).toHaveURL(/\/\?screen=StockDetail&key=SH600000$/);
  await page.goBack();
  await expect(heading(page, 'Watchlist')).toBeVisible();
  await page.goForward();
  await page.reload();
  await expect(heading(page, '浦发银行')).toBeVisible();

  await targetOf(page, 'Add alert').click();
  await page.getByRole('textbox', { name: 'Price' }).fill('12.5');
  await page.goBack();
  await page.getByRole('button', { name: 'Keep editing' }).click();
  await expect(page.getByRole('textbox', { name: 'Price' })).toHaveValue('12.5');
  await page.goBack();
  await page.getByRole('button', { name: 'Discard' }).click();
  await targetOf(page, 'Back').click();
  await expect(heading(page, 'Watchlist')).toBeVisible();
});

test('an alert cannot be saved for a stock that is not watched', async ({ serve, open }) => {
  const { url } = await serve();
  const { page } = await open({ url: `${url}/?screen=AlertEditor&key=SH600000` });
  await expect(page.getByText('Add a stock to your watchlist')).toBeVisible();
  await expect(targetOf(page, 'Save')).toBeDisabled();
});

test('a toast can be used while a sheet is open', async ({ serve, open }) => {
  const app = await open(await serve(), {
    watchlist: [PUFA, PINGAN, { ...PUFA, code: '600036', name: '招商银行' }],
  });
  const { page } = app;
  await targetOf(page, 'Edit watchlist').click();
  await targetOf(page, 'Remove 平安银行').click();
  await targetOf(page, 'Reorder 浦发银行').press('Enter');
  await page.getByRole('dialog').getByRole('button', { name: 'Undo' }).click();
  await expect.poll(async () => (await app.stored()).watchlist).toHaveLength(3);
});
