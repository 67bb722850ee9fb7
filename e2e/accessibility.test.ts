import { createRequire } from 'node:module';
import type { Page } from '@playwright/test';
import type Axe from 'axe-core';
import { expect, PINGAN, PUFA, test } from './support';

declare const axe: typeof Axe;
const AXE = createRequire(import.meta.url).resolve('axe-core/axe.min.js');

test.use({ actionTimeout: 20_000 });

/** What axe finds, targets under 44 points, and anything wider than the screen. */
function faultsOn(page: Page): Promise<string[]> {
  return page.evaluate(async () => {
    const { violations } = await axe.run();
    const faults = violations.flatMap(({ id, nodes }) => nodes.map(({ html }) => `${id}: ${html}`));
    const roles = ['button', 'tab', 'switch', 'checkbox', 'radio'].map((role) => `[role=${role}]`);
    for (const target of document.querySelectorAll(`${roles.join()}, input, select`)) {
      if (target.closest('[inert]') || !target.checkVisibility()) continue;
      const { width, height } = target.getBoundingClientRect();
      if (Math.min(width, height) < 43.5) faults.push(`small target: ${target.outerHTML}`);
    }
    if (document.documentElement.scrollWidth > innerWidth) faults.push('wider than the screen');
    return faults.map((fault) => fault.replace(/ (class|style)="[^"]*"/g, '').slice(0, 240));
  });
}

/** The taps that lead from the Watchlist to each screen. */
const PATHS = [
  [],
  ['Add stock'],
  ['Edit watchlist', 'Reorder 浦发银行'],
  ['浦发银行', 'Spoken nickname'],
  ['浦发银行', 'Add alert'],
  ['Import or export'],
  ['Broadcast settings'],
  ['Alerts'],
  ['Channels'],
  ['Account', 'Sign in'],
  ['News'],
  ['Picks'],
  ['Log'],
];

for (const colorScheme of ['light', 'dark'] as const) {
  test(`every screen is accessible on a small phone, in ${colorScheme}`, async ({
    serve,
    open,
    page,
  }) => {
    test.slow();
    await page.setViewportSize({ width: 320, height: 640 });
    await page.addInitScript({ path: AXE });
    await open(await serve(), {
      colorScheme,
      watchlist: [PUFA, PINGAN],
      alerts: [{ ...PUFA, type: 'PRICE_ABOVE', threshold: 99 }],
    });
    for (const path of PATHS) {
      await page.reload();
      await expect(page.getByText('Simulated prices')).toBeVisible();
      for (const tap of path.length > 0 ? path : ['Watchlist']) {
        const name = new RegExp(`^${tap}`);
        await page
          .getByRole('button', { name })
          .or(page.getByRole('tab', { name }))
          .first()
          .click();
        await expect(page.getByRole('progressbar')).toHaveCount(0);
        await expect
          .configure({ soft: true })
          .poll(() => faultsOn(page), { message: tap, timeout: 6000 })
          .toEqual([]);
      }
    }
  });
}
