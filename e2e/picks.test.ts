import type { LatePick } from '@stock-voice-alert/core/model';
import { expect, PINGAN, PUFA, test } from './support';

const PASSES = {
  prevClose: 10,
  price: 10.4,
  volume: 7e7,
  amount: 7.2e8,
  volumeRatio: 1.5,
  floatShares: 1e9,
};

test('check 12: picks at 14:35, and their follow-up after the next open', async ({
  serve,
  open,
  page,
  context,
}) => {
  const monday = await serve({ feed: 'push', clock: '2026-03-02T14:35:00+08:00' });
  await monday.trade({ ...PUFA, ...PASSES }, { ...PINGAN, ...PASSES });
  const app = await open(monday);
  await page.getByRole('tab', { name: 'Picks' }).click();
  await expect(page.getByText('Not investment advice')).toBeVisible();
  await expect(page.getByTestId('pick-SH600000')).toContainText(
    /浦发银行.*10\.40.*14:35.*Score 50.*Rising on volume/,
  );

  await page.getByRole('button', { name: 'Add 浦发银行 to the watchlist' }).click();
  await expect.poll(async () => (await app.stored()).watchlist).toMatchObject([PUFA]);
  await page.getByRole('button', { name: 'Read aloud' }).click();
  await app.waitToHear(/不构成投资建议/);
  await app.waitToHear(/^浦发银行，入选价10\.4元，50分/);
  await page.close();
  await monday.kill('SIGTERM');

  const tuesday = await serve({
    feed: 'push',
    clock: '2026-03-03T09:35:00+08:00',
    args: ['--data', monday.dataDir],
  });
  const next = await open(tuesday, { page: await context.newPage() });
  await next.page.getByRole('tab', { name: 'Picks' }).click();
  await expect(next.page.getByText('Picks come at 14:30')).toBeVisible();
  const winner = next.page.getByTestId('follow-up-SH600000');
  await expect(winner).toContainText('No trade yet');
  await tuesday.trade(
    { ...PUFA, prevClose: 10.4, open: 10.5, price: 10.66, low: 10.5 },
    { ...PINGAN, prevClose: 10.4, open: 10.2, price: 10.1, high: 10.3 },
  );
  await expect(winner).toContainText(/10\.40.*10\.50.*\+0\.96%.*10\.66.*\+2\.50%/, {
    timeout: 15_000,
  });
  await expect(next.page.getByTestId('follow-up-SZ000001')).toContainText(/-1\.92%.*-0\.96%/);
});

test("the demo market shows today's picks and yesterday's follow-up", async ({
  serve,
  open,
  page,
}) => {
  const server = await serve({ clock: '2026-03-03T14:35:00+08:00' });
  await open(server);
  await page.getByRole('tab', { name: 'Picks' }).click();
  await expect(page.getByTestId(/^pick-/).first()).toBeVisible();
  const yesterday = await server.get<LatePick[]>('/picks?date=2026-03-02');
  await expect(page.getByText('Next high')).toHaveCount(yesterday.length);
  expect(yesterday.length).toBeGreaterThan(0);
  await expect(page.getByRole('main').getByText('Simulated prices')).toBeVisible();
});
