import type {Locator, Page} from '@playwright/test';
import type {AppVisibility, Tokens} from '../../src/adapters/types';
import type {AppStackParamList} from '../../src/types/navigation';
import {
  setPhoneSetting,
  type PhoneSettingName,
} from '../preview/phone/phoneSettings';

const SWIPE_DISTANCE = 140;
const SWIPE_STEP_COUNT = 7;
/** The finger rests before it lifts, so that the gesture ends with no velocity. */
const SWIPE_HOLD_MS = 150;

/** Confines a banner to the status bar, so that a tap on the header never waits for it to close. */
const COMPACT_BANNER_STYLE =
  '.system-banner {top: 0; height: var(--status-bar-height); overflow: hidden}';

export interface LaunchOptions {
  /** Starts signed in with these tokens. */
  tokens?: Tokens;
  /** A `foja://` link that cold-starts the app. */
  link?: string;
}

/** Operates the preview's simulated phone. */
export class Phone {
  /** The banner of the latest OS notification. It disappears after a few seconds. */
  readonly notification: Locator;

  constructor(private readonly page: Page) {
    this.notification = page.getByTestId('system-notification');
  }

  /** Opens the preview's origin without the app, so that settings can precede the launch. */
  static async create(page: Page): Promise<Phone> {
    await page.goto('/logo.svg');
    return new Phone(page);
  }

  /** Cold-starts the app. The phone's storage persists between launches. */
  async launchApp({tokens, link}: LaunchOptions = {}): Promise<void> {
    if (tokens) {
      await this.page.evaluate(
        json => localStorage.setItem('keychain:tokens', json),
        JSON.stringify(tokens),
      );
    }
    const query = new URLSearchParams({
      ...(link && {link}),
      systemBars: '',
    });
    await this.page.goto(`/?${query}`);
    await this.page.addStyleTag({content: COMPACT_BANNER_STYLE});
  }

  /** Navigates without tapping, once the navigator has registered `name`. */
  async openScreen<Name extends keyof AppStackParamList>(
    name: Name,
    params?: AppStackParamList[Name],
  ): Promise<void> {
    const payload: {name: string; params?: object} = {name, params};
    await this.page.waitForFunction(routeName => {
      const {navigationRef} = window.phone;
      return (
        navigationRef.isReady() &&
        navigationRef.getRootState()?.routeNames.includes(routeName)
      );
    }, payload.name);
    await this.page.evaluate(
      action => window.phone.navigationRef.dispatch(action),
      {type: 'NAVIGATE', payload},
    );
  }

  /** Sends a `foja://` link to the running app. */
  openLink(link: string): Promise<void> {
    return this.page.evaluate(
      url => window.phone.fakes.links.emitUrl(url),
      link,
    );
  }

  /** Returns the URLs that the app has passed to other apps since its launch. */
  getOpenedUrls(): Promise<string[]> {
    return this.page.evaluate(() => window.phone.fakes.links.openedUrls);
  }

  setSetting(name: PhoneSettingName, value: boolean): Promise<void> {
    return this.page.evaluate(setPhoneSetting, {name, value});
  }

  setAppVisibility(visibility: AppVisibility): Promise<void> {
    return this.page.evaluate(
      value => window.phone.fakes.appStateMonitor.setVisibility(value),
      visibility,
    );
  }

  async swipeRow(row: Locator, direction: 'left' | 'right'): Promise<void> {
    // A trial tap waits until the row is visible, stable and uncovered.
    await row.tap({trial: true});
    const box = (await row.boundingBox())!;
    const startX = this.page.viewportSize()!.width / 2;
    const y = box.y + box.height / 2;
    const stepX =
      (direction === 'left' ? -SWIPE_DISTANCE : SWIPE_DISTANCE) /
      SWIPE_STEP_COUNT;

    const session = await this.page.context().newCDPSession(this.page);
    for (let step = 0; step <= SWIPE_STEP_COUNT; step += 1) {
      await session.send('Input.dispatchTouchEvent', {
        type: step === 0 ? 'touchStart' : 'touchMove',
        touchPoints: [{x: startX + step * stepX, y}],
      });
    }
    await this.page.waitForTimeout(SWIPE_HOLD_MS);
    await session.send('Input.dispatchTouchEvent', {
      type: 'touchEnd',
      touchPoints: [],
    });
  }

  /** Confirms the open system picker with a `YYYY-MM-DD` or `HH:mm` value. */
  async pickDateTime(value: string): Promise<void> {
    const picker = this.page.getByRole('dialog', {name: 'System picker'});
    await picker.locator('input').fill(value);
    await picker.getByRole('button', {name: 'OK'}).tap();
    await picker.waitFor({state: 'detached'});
  }

  /** Taps `trigger` and answers the photo picker with a PNG of the current screen. */
  async pickPhoto(trigger: Locator): Promise<void> {
    const buffer = await this.page.screenshot();
    const [fileChooser] = await Promise.all([
      this.page.waitForEvent('filechooser'),
      trigger.tap(),
    ]);
    await fileChooser.setFiles({
      name: 'photo.png',
      mimeType: 'image/png',
      buffer,
    });
  }
}
