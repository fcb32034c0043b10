import path from 'node:path';
import AxeBuilder from '@axe-core/playwright';
import {expect, type Page} from '@playwright/test';
import type {FlatNamespace, TFunction} from 'i18next';
import {i18n} from '../../src/i18n';
import {createFakeApi, type FakeApi} from '../fake-api';
import type {FakeAccount} from '../fake-api/account';
import type {RouteName} from '../fake-api/routes';
import {buildSeedAccounts} from '../fake-api/seed';
import {PROJECT_ROOT} from '../playwright/config';
import type {Phone} from '../playwright/Phone';
import {phoneTest} from '../playwright/phoneTest';
import {exposeFakeApi} from './fakeApiBridge';
import {applyStressData} from './stressData';
import {parseVariant} from './variants';

/** Monday at 09:41 in Mexico City. */
const SCENE_TIME = new Date('2027-02-08T15:41:00Z');

/** The only scene that may show the crash screen. */
export const CRASH_SCENE_NAME = 'crash';

const IDLE_DURATION_MS = 500;
const FAILING_IMPACTS = ['serious', 'critical'];

export interface SceneContext {
  page: Page;
  phone: Phone;
  api: FakeApi;
  /** The busy seeded lawyer. Change its records before `launchApp`. */
  account: FakeAccount;
  /** Translates a `namespace:key` into the variant's language. */
  t: TFunction<['common', ...FlatNamespace[]]>;
  launchApp(options?: {isSignedIn?: boolean; link?: string}): Promise<void>;
}

type ArrangeScene = (context: SceneContext) => Promise<void>;

/** Resolves when the fonts have loaded and the document has stopped changing. */
export function waitForIdlePage(page: Page): Promise<void> {
  return page.evaluate(async durationMs => {
    let previousHtml;
    while (previousHtml !== document.body.innerHTML) {
      previousHtml = document.body.innerHTML;
      await new Promise(resolve => setTimeout(resolve, durationMs));
      await document.fonts.ready;
    }
  }, IDLE_DURATION_MS);
}

async function findAccessibilityViolations(page: Page): Promise<string[]> {
  // Legacy mode runs in the page itself. The default opens a second page for the results.
  const {violations} = await new AxeBuilder({page}).setLegacyMode().analyze();
  return violations
    .filter(({impact}) => impact && FAILING_IMPACTS.includes(impact))
    .flatMap(({id, nodes}) =>
      nodes.map(node => `${id}: ${node.failureSummary}\n${node.html}`),
    );
}

/** Declares a screenshot. `arrange` launches the app and leaves it in the state to capture. */
export function defineScene(name: string, arrange: ArrangeScene): void {
  phoneTest(name, async ({page, phone}, {project}) => {
    const {language, hasStressData} = parseVariant(project.name);
    const accounts = buildSeedAccounts(SCENE_TIME);
    const [account] = accounts;
    const api = createFakeApi({accounts, getNow: () => SCENE_TIME});
    await exposeFakeApi(page, api);
    await i18n.changeLanguage(language);
    // The clock keeps running from this instant, because animations measure time with `Date`.
    await page.clock.setSystemTime(SCENE_TIME);

    await arrange({
      page,
      phone,
      api,
      account,
      t: i18n.t,
      launchApp: async ({isSignedIn = true, link} = {}) => {
        account.profile.locale = language;
        if (hasStressData) {
          applyStressData(account);
        }
        const {accessToken, refreshToken} = api.sessions.createSession(account);
        const tokens = isSignedIn ? {accessToken, refreshToken} : undefined;
        await phone.launchApp({tokens, link});
        await waitForIdlePage(page);
      },
    });

    await waitForIdlePage(page);
    await page.screenshot({
      path: path.join(
        PROJECT_ROOT,
        'screenshots',
        `${name}.${project.name}.png`,
      ),
      animations: 'disabled',
    });
    // The error boundary catches a render error, so it never reaches `pageerror`.
    await expect(page.getByText(i18n.t('errors:crash.message'))).toHaveCount(
      name === CRASH_SCENE_NAME ? 1 : 0,
    );
    expect(await findAccessibilityViolations(page)).toEqual([]);
  });
}

/** Declares `<name>-loading` and `<name>-error` for the screen that `arrange` opens and `route` fills. */
export function defineRequestScenes(
  name: string,
  route: RouteName,
  arrange: ArrangeScene,
): void {
  defineScene(`${name}-loading`, async context => {
    context.api.delayResponses(route);
    await arrange(context);
  });

  defineScene(`${name}-error`, async context => {
    context.api.failAlways(route, 'server_error');
    await arrange(context);
  });
}

/** Declares `<name>-offline`, in which the connection drops after `arrange` has loaded the screen. */
export function defineOfflineScene(name: string, arrange: ArrangeScene): void {
  defineScene(`${name}-offline`, async context => {
    await arrange(context);
    await waitForIdlePage(context.page);
    await context.phone.setSetting('isOffline', true);
  });
}
