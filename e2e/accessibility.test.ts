import { createRequire } from 'node:module';
import type { Page } from '@playwright/test';
import type Axe from 'axe-core';
import { expect, test } from './support';
import { guestWith, LATE_SESSION, SCREENS, targetOf } from './support/screens';

declare const axe: typeof Axe;
const AXE = createRequire(import.meta.url).resolve('axe-core/axe.min.js');

test.use({ actionTimeout: 20_000, viewport: { width: 320, height: 640 }, reducedMotion: 'reduce' });

/** What axe finds, targets under 44 points, and anything wider than the screen. */
function faultsOn(page: Page): Promise<string[]> {
  return page.evaluate(async () => {
    const { violations } = await axe.run({ resultTypes: ['violations'] });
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

async function check(page: Page, name: string, shows: string) {
  await expect(page.getByText(shows).filter({ visible: true }).first(), name).toBeVisible();
  await expect(page.getByRole('progressbar'), name).toHaveCount(0);
  await expect
    .configure({ soft: true })
    .poll(() => faultsOn(page), { message: name, timeout: 10_000 })
    .toEqual([]);
}

for (const colorScheme of ['light', 'dark'] as const) {
  test(`every screen is accessible on a small phone, in ${colorScheme}`, async ({
    serve,
    open,
    page,
  }) => {
    test.slow();
    await page.addInitScript({ path: AXE });
    await open(await serve({ clock: LATE_SESSION }), {
      ...guestWith(2, 2, 2),
      colorScheme,
      preferences: { pastWelcome: false },
    });
    await check(page, 'Welcome', 'read aloud');
    await targetOf(page, 'Continue as guest').click();
    await check(page, 'Watchlist', 'Updated');

    for (const { name, taps, shows } of SCREENS) {
      for (const tap of taps) await targetOf(page, tap).click();
      await check(page, name, shows);
      const isSheet = name.endsWith('sheet');
      if (isSheet) await page.getByRole('dialog').getByRole('button', { name: 'Close' }).click();
      for (let back = isSheet ? 1 : 0; back < taps.length; back++) await page.goBack();
    }
  });
}
