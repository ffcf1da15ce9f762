import { test as baseTest, expect } from '@playwright/test';
import { restrictWebGl } from './restrictWebGl';

/** Each test starts on a fresh install, with WebGL held to expo-gl's API, and fails on an uncaught error. */
export const test = baseTest.extend({
  page: async ({ context, page }, runTest) => {
    const errorMessages = [];
    page.on('pageerror', (error) => errorMessages.push(error.stack ?? error.message));
    await restrictWebGl(context);
    await page.goto('/');
    await runTest(page);
    expect(errorMessages).toEqual([]);
  },
});

export { expect };

export function isTablet(page) {
  return page.viewportSize().width >= 700;
}

export async function tapButton(scope, name) {
  await scope.getByRole('button', { name, exact: true }).tap();
}

export async function openTab(page, name) {
  await page.getByRole('tab', { name }).tap();
}
