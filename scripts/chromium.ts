import type { LaunchOptions } from '@playwright/test';
import which from 'which';

const installed = ['chromium', 'chromium-browser', 'google-chrome']
  .map((name) => which.sync(name, { nothrow: true }))
  .find(Boolean);

/** With no path, Playwright uses its own download, which install-browser.ts fetches. */
export const launchOptions: LaunchOptions = {
  executablePath: process.env.CHROME_PATH ?? installed ?? undefined,
  args: ['--disable-background-networking', '--disable-component-update', '--disable-sync', '--disable-quic'],
};
