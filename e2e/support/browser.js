// Runs a suite in Chromium against the real server and the built web app.
import assert from 'node:assert/strict';
import { createRequire } from 'node:module';
import { after, afterEach, before, describe } from 'node:test';
import { chromium } from 'playwright-core';
import { PASSWORD } from '../../server/test/support/market.js';
import { findProgram, skipWithout } from '../../server/test/support/programs.js';
import { suiteServers } from '../../server/test/support/suiteServers.js';

export const SMALL_PHONE = { width: 360, height: 640 };
export const PHONE = { width: 390, height: 844 };
export const DESK = { width: 1440, height: 900 };

const AXE_SCRIPT = createRequire(import.meta.url)('axe-core').source;

// Chromium itself logs each refused or failed request, which no page can prevent.
const NETWORK_NOTICE = /^Failed to load resource/;

// The address bar's pop-ups are pages of their own, which Chromium would load for every window.
// This list replaces Playwright's, so the rest are those of its own that a test could notice.
const UNWANTED_FEATURES = [
  ...['WebUIOmniboxPopup', 'WebUIOmniboxAimPopup', 'WebUIOmniboxFullPopup', 'AimEnabled'],
  ...['AvoidUnnecessaryBeforeUnloadCheckSync', 'AvoidCorsURLLoaderRestartOnRedirect'],
  ...['DestroyProfileOnBrowserClose', 'PaintHolding', 'ThirdPartyStoragePartitioning'],
  ...['HttpsUpgrades', 'HttpsFirstBalancedModeAutoEnable', 'LensOverlay', 'MediaRouter'],
  ...['NetworkTimeServiceQuerying', 'OptimizationHints', 'PreconnectToSearch'],
];

export const launchChromium = () =>
  chromium.launch({
    executablePath: findProgram('chromium'),
    args: ['--disable-quic', `--disable-features=${UNWANTED_FEATURES}`],
  });

/** The visible element with this text. Screens under the top one stay in the page. */
export const shown = (page, text, options) =>
  page.getByText(text, options).filter({ visible: true }).first();

export const press = (page, name, role = 'button') =>
  page
    .getByRole(role, { name, exact: typeof name === 'string' })
    .first()
    .click();

export async function signIn(page, email, password = PASSWORD) {
  await page.getByLabel('Email').fill(email);
  await page.getByLabel('Password', { exact: true }).fill(password);
  await press(page, 'Sign in');
}

/** Asserts that axe-core finds nothing serious or critical on the page as it stands. */
export async function assertAccessible(page) {
  await page.evaluate(AXE_SCRIPT);
  const { violations } = await page.evaluate('axe.run()');
  const serious = violations
    .filter(({ impact }) => ['serious', 'critical'].includes(impact))
    .map(({ id, nodes }) => `${id}: ${nodes[0].html}`);
  assert.deepEqual(serious, []);
}

/**
 * `defineTests` gets `{ start, open }`. `start(options)` resolves to a live test server, and
 * `open(server, { as, path, viewport, ...contextOptions })` to a page of its own, signed in `as`
 * anyone with an `email`. A test fails if a page threw or wrote an error or warning to its console.
 */
export function describeInBrowser(title, defineTests) {
  describe(title, { skip: skipWithout('chromium', 'Chromium') }, () => {
    const servers = suiteServers();
    const complaints = [];
    let browser;

    before(async () => {
      browser = await launchChromium();
    });
    afterEach(async () => {
      await Promise.all(browser.contexts().map((context) => context.close()));
      await servers.stopAll();
      assert.deepEqual(complaints.splice(0), []);
    });
    after(() => browser.close());

    const start = ({ env, ...options } = {}) =>
      servers.start({ live: true, ...options, env: { WEB_DIR: process.env.WEB_DIR, ...env } });

    async function open(server, { as, path = '', viewport = PHONE, ...options } = {}) {
      const locale = { locale: 'en-AU', timezoneId: 'Australia/Melbourne' };
      const page = await (await browser.newContext({ viewport, ...locale, ...options })).newPage();
      page.on('pageerror', (error) => complaints.push(error.stack));
      page.on('console', (message) => {
        const isComplaint = ['error', 'warning'].includes(message.type());
        if (isComplaint && !NETWORK_NOTICE.test(message.text())) complaints.push(message.text());
      });
      await page.goto(`${server.url}/app/${path}`);
      if (as) {
        await signIn(page, as.email);
        await page
          .getByRole('button', { name: 'Sign in', exact: true })
          .waitFor({ state: 'hidden' });
      }
      return page;
    }

    defineTests({ start, open });
  });
}
