import { test as base, type BrowserContext, expect, type Page } from '@playwright/test';
import { Backend } from './Backend';
import type { Chef } from './Chef';
import { recordConsoleProblems } from './consoleProblems';
import { Phone } from './Phone';
import { type Stack, startStack } from './stack';

const STACK_TIMEOUT_MS = 120_000;

interface TestFixtures {
  backend: Backend;
  phone: Phone;
  /** A phone with storage and a network of its own. */
  secondPhone: Phone;
  /** Alex Test, who owns a new and empty fleet named North Star. */
  chef: Chef;
  /** Bea Test, a member of `chef`'s fleet. */
  secondChef: Chef;
  /** The members of a private copy of the development fleet. Alex owns it. */
  seededFleet: Awaited<ReturnType<Backend['createSeededFleet']>>;
  /** The test fails unless this is empty at its end. */
  consoleProblems: string[];
}

/** Where these functions exist, React's development build traces every render for DevTools. */
function disableReactTracing() {
  Reflect.deleteProperty(console, 'timeStamp');
  Reflect.deleteProperty(console, 'createTask');
}

async function createPhone(context: BrowserContext, page: Page) {
  await page.addInitScript(disableReactTracing);
  const phone = new Phone(page, await context.newCDPSession(page));
  await phone.setScreen('standard');
  return phone;
}

export const test = base.extend<TestFixtures, { stack: Stack }>({
  stack: [
    // eslint-disable-next-line no-empty-pattern -- Playwright requires a destructuring pattern.
    async ({}, use) => {
      const stack = await startStack();
      await use(stack);
      await stack.stop();
    },
    { scope: 'worker', timeout: STACK_TIMEOUT_MS },
  ],

  baseURL: ({ stack }, use) => use(stack.previewUrl),

  consoleProblems: [
    async ({ context }, use) => {
      const problems: string[] = [];
      recordConsoleProblems(context, problems);
      await use(problems);
      expect(problems, 'Console warnings and errors').toEqual([]);
    },
    { auto: true },
  ],

  backend: [
    async ({ stack }, use) => {
      const backend = new Backend(stack);
      await backend.resetAi();
      await use(backend);
    },
    { auto: true },
  ],

  phone: async ({ context, page }, use) => use(await createPhone(context, page)),

  secondPhone: async ({ browser, consoleProblems }, use) => {
    const context = await browser.newContext();
    recordConsoleProblems(context, consoleProblems);
    await use(await createPhone(context, await context.newPage()));
    await context.close();
  },

  chef: async ({ backend }, use) => {
    const chef = await backend.createChef('Alex Test');
    await chef.createFleet();
    await use(chef);
  },

  secondChef: async ({ backend, chef }, use) => {
    const secondChef = await backend.createChef('Bea Test');
    await secondChef.joinFleetOf(chef);
    await use(secondChef);
  },

  seededFleet: async ({ backend }, use) => use(await backend.createSeededFleet()),
});

export { expect };
