import {serializeProfile} from '../../server/src/modules/profiles/profileService.js';
import {testContext} from '../../server/test/support/testContext.js';

/** Drives the app in one page. Its locators match only the screen that is on top. */
export class AppDriver {
  constructor(page) {
    this.page = page;
  }

  /**
   * Starts the app as a fresh install, or signed in as `user` from `insertTraveller`.
   * @param {{user?: object, deniedPermissions?: string[]}} [options]
   */
  async launchApp({user, deniedPermissions} = {}) {
    const options = {
      apiUrl: testContext.config.publicUrl,
      deniedPermissions,
      showsSms: false,
    };
    const session = user && {
      token: user.token,
      profile: serializeProfile(testContext, user),
    };
    await this.page.addInitScript(
      state => {
        window.previewOptions = state.options;
        if (
          window === window.top &&
          state.session &&
          localStorage.length === 0
        ) {
          localStorage.setItem('keychain/token', state.session.token);
          localStorage.setItem(
            'v1/state/profile',
            JSON.stringify(state.session.profile),
          );
        }
      },
      {options, session},
    );
    await this.restartApp();
  }

  /** Restarts the app, which keeps what it stored. */
  async restartApp() {
    await this.page.goto(process.env.PREVIEW_URL);
    await this.page.waitForFunction(() => window.navigationRef?.isReady());
  }

  async openScreen(name, params) {
    await this.page.evaluate(
      route => window.navigationRef.navigate(...route),
      [name, params],
    );
  }

  async openTab(name) {
    await this.page.getByRole('tab', {name}).click();
  }

  /** A string matches the whole accessible name; a RegExp can match a part. */
  getByRole(role, name) {
    return this.page.getByRole(role, {name, exact: true});
  }

  getButton(name) {
    return this.getByRole('button', name);
  }

  getField(name) {
    return this.getByRole('textbox', name);
  }

  /** A string matches the whole text; a RegExp can match a part. */
  getText(text) {
    // Inactive tabs stay rendered under the active one.
    const onTop = this.page.locator(':visible:not([aria-hidden="true"] *)');
    return this.page.getByText(text, {exact: true}).and(onTop);
  }

  /** Presses a button that opens the photo or file picker, and picks an image. */
  async pickImage(buttonName, buffer) {
    const chooser = this.page.waitForEvent('filechooser');
    await this.getButton(buttonName).click();
    await (
      await chooser
    ).setFiles({name: 'image.jpg', mimeType: 'image/jpeg', buffer});
  }

  #routeApi(pathPrefix, handler) {
    const prefix = testContext.config.publicUrl + pathPrefix;
    return this.page.route(url => url.href.startsWith(prefix), handler);
  }

  /** Makes the server unreachable, also after a restart. */
  async disconnectNetwork() {
    await this.#routeApi('/', route => route.abort('internetdisconnected'));
    await this.page.evaluate(() => {
      Object.defineProperty(navigator, 'onLine', {
        value: false,
        configurable: true,
      });
      window.dispatchEvent(new Event('offline'));
    });
  }

  /** Leaves the requests under `pathPrefix` unanswered. */
  async stallRequests(pathPrefix) {
    await this.#routeApi(pathPrefix, () => {});
  }

  /** Answers the requests under `pathPrefix` with a server error. */
  async failRequests(pathPrefix) {
    await this.#routeApi(pathPrefix, route =>
      route.fulfill({status: 500, json: {code: 'internal_error', params: {}}}),
    );
  }

  /** Undoes `disconnectNetwork`, `stallRequests` and `failRequests`. */
  async restoreNetwork() {
    await this.page.unrouteAll({behavior: 'ignoreErrors'});
    await this.page.evaluate(() => {
      delete navigator.onLine;
      window.dispatchEvent(new Event('online'));
    });
  }
}
