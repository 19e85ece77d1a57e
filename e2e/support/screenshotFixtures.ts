import path from 'node:path';
import AxeBuilder from '@axe-core/playwright';
import type { Page } from '@playwright/test';
import { PROJECT_DIRECTORY } from '../../dev/serverProcess';
import { test as base, expect } from './fixtures';

const WCAG_TAGS = ['wcag2a', 'wcag2aa', 'wcag21a', 'wcag21aa'];
/** Phones scroll by touch and by screen reader, so a scroll view needs no keyboard focus. */
const BROWSER_ONLY_RULES = ['scrollable-region-focusable'];
const QUIET_PERIOD_MS = 200;
/** A skeleton's pulse, or an image on a dead link, never settles. */
const SETTLE_TIMEOUT_MS = 2500;

interface CaptureOptions {
  /** Also captures the screen at 320×568. */
  withSmallScreen?: boolean;
}

type Capture = (name: string, options?: CaptureOptions) => Promise<void>;

/** Resolves once images and the map have loaded and the DOM has stopped changing. */
async function waitUntilSettled(page: Page) {
  await page.evaluate(
    async ([quietPeriodMs, timeoutMs]) => {
      const deadline = performance.now() + timeoutMs;
      let changedAt = performance.now();
      const observer = new MutationObserver(() => (changedAt = performance.now()));
      observer.observe(document.body, { attributes: true, childList: true, subtree: true });
      const isSettled = () =>
        performance.now() - changedAt > quietPeriodMs &&
        !document.querySelector('[data-loading="true"]');
      do {
        await new Promise(requestAnimationFrame);
      } while (!isSettled() && performance.now() < deadline);
      observer.disconnect();
    },
    [QUIET_PERIOD_MS, SETTLE_TIMEOUT_MS],
  );
}

async function listAccessibilityViolations(page: Page) {
  const { violations } = await new AxeBuilder({ page })
    .options({ resultTypes: ['violations'] })
    .withTags(WCAG_TAGS)
    .disableRules(BROWSER_ONLY_RULES)
    // The default mode opens a second page for cross-origin frames, and the app has none.
    .setLegacyMode()
    .analyze();
  return violations.flatMap(({ id, nodes }) =>
    nodes.map(node => `${id}: ${node.html}\n${node.failureSummary}`),
  );
}

async function captureBothThemes(page: Page, pathPrefix: string) {
  for (const colorScheme of ['dark', 'light'] as const) {
    await page.emulateMedia({ colorScheme });
    await waitUntilSettled(page);
    const filePath = `${pathPrefix}-${colorScheme}.png`;
    await page.screenshot({ path: filePath });
    expect.soft(await listAccessibilityViolations(page), path.basename(filePath)).toEqual([]);
  }
}

export const test = base.extend<{ capture: Capture }>({
  /** Writes screenshots/<spec name>/<name>-light.png and -dark.png, and checks each with axe. */
  capture: async ({ phone }, use, { file }) => {
    const directory = path.join(PROJECT_DIRECTORY, 'screenshots', path.basename(file, '.spec.ts'));
    await use(async (name, { withSmallScreen = false } = {}) => {
      await captureBothThemes(phone.page, path.join(directory, name));
      if (withSmallScreen) {
        await phone.setScreen('small');
        await captureBothThemes(phone.page, path.join(directory, `${name}-small`));
        await phone.setScreen('standard');
        await waitUntilSettled(phone.page);
      }
    });
  },
});

export { expect };
