import type { CDPSession, Locator, Page } from '@playwright/test';
import type { DeviceState, LaunchOptions } from '../../dev/preview/protocol';
import type { Chef } from './Chef';
import { SCREENS } from './screens';

const SWIPE_STEP_COUNT = 8;
const LAUNCH_TIMEOUT_MS = 45_000;

type ChooserFiles = Parameters<Locator['setInputFiles']>[0];

/** The preview in `page`, with what a phone's owner can do outside the app. */
export class Phone {
  readonly page: Page;
  private readonly devtools: CDPSession;

  constructor(page: Page, devtools: CDPSession) {
    this.page = page;
    this.devtools = devtools;
  }

  /** Starts the app, signed in as `chef` or else signed out. */
  async open(chef?: Chef, device: Partial<DeviceState> = {}) {
    const options: LaunchOptions = {
      account: chef && { token: chef.token, user: chef.user },
      device: { hasMailNotifications: false, ...device },
    };
    // A change of fragment alone would not load the page again.
    await this.page.goto('about:blank');
    await this.page.goto(`/#${encodeURIComponent(JSON.stringify(options))}`);
    await this.waitUntilReady();
  }

  /** Kills the app and starts it again. Storage, files and the device state remain. */
  async restart() {
    await this.page.reload();
    await this.waitUntilReady();
  }

  async setDevice(changes: Partial<DeviceState>) {
    await this.page.evaluate(state => window.updateDeviceState(state), changes);
  }

  /** Makes AppState report a return to the foreground, on which the app syncs. */
  async returnToForeground() {
    await this.page.evaluate(() => document.dispatchEvent(new Event('visibilitychange')));
  }

  async setScreen(name: keyof typeof SCREENS) {
    const { size, insets } = SCREENS[name];
    await this.devtools.send('Emulation.setSafeAreaInsetsOverride', { insets });
    await this.page.setViewportSize(size);
  }

  /** Photographs a sample image, once the app has opened the camera. */
  async takePhoto(sampleName: string) {
    const camera = this.page.getByRole('dialog', { name: 'Camera' });
    await camera.getByRole('button', { name: sampleName }).click();
  }

  /** Picks sample images, once the app has opened the gallery. */
  async pickPhotos(...sampleNames: string[]) {
    const library = this.page.getByRole('dialog', { name: 'Photo library' });
    for (const name of sampleNames) {
      await library.getByRole('button', { name }).click();
    }
    await library.getByRole('button', { name: /^Add/ }).click();
  }

  /** Picks files, once the app has opened the camera or the gallery. */
  async pickFiles(files: ChooserFiles) {
    await this.page.getByLabel('Choose from disk').setInputFiles(files);
  }

  /** Returns the text in the share sheet, and closes the sheet. */
  async readSharedText() {
    const sheet = this.page.locator('dialog');
    const text = await sheet.locator('pre').textContent();
    await sheet.getByRole('button', { name: 'Done' }).click();
    return text;
  }

  /** Drags a finger from the centre of `target` by the given number of pixels. */
  async swipe(target: Locator, { x = 0, y = 0 }) {
    await target.waitFor();
    const start = await target.evaluate(element => {
      const { left, top, width, height } = element.getBoundingClientRect();
      return { x: left + width / 2, y: top + height / 2 };
    });
    await this.sendTouch('touchStart', [start]);
    for (let step = 1; step <= SWIPE_STEP_COUNT; step += 1) {
      const progress = step / SWIPE_STEP_COUNT;
      await this.sendTouch('touchMove', [{ x: start.x + x * progress, y: start.y + y * progress }]);
    }
    await this.sendTouch('touchEnd', []);
  }

  private async sendTouch(
    type: 'touchStart' | 'touchMove' | 'touchEnd',
    touchPoints: { x: number; y: number }[],
  ) {
    await this.devtools.send('Input.dispatchTouchEvent', { type, touchPoints });
  }

  private async waitUntilReady() {
    await this.page.locator('#root[data-ready]').waitFor({ timeout: LAUNCH_TIMEOUT_MS });
  }
}
