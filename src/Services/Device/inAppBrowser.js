import {AppState, Linking} from 'react-native';
import {InAppBrowser} from 'react-native-inappbrowser-reborn';

const PAYMENT_RETURN_URL = 'layarbawean://payment';

const BROWSER_OPTIONS = {
  // iOS: omits the system's "wants to sign in" prompt.
  ephemeralWebSession: true,
  // Android: keeps the page open while the user reads a 3-D Secure code in another app.
  showInRecents: true,
};

function waitForForeground() {
  return new Promise(resolve => {
    const subscription = AppState.addEventListener('change', appState => {
      if (appState === 'active') {
        subscription.remove();
        resolve();
      }
    });
  });
}

export const inAppBrowser = {
  /**
   * Opens `url` in the app, or in the default browser on a device without Custom Tabs.
   * @param {string} url
   * @returns {Promise<void>} Resolves when the user is back in the app, whatever the payment status.
   */
  async openPaymentPage(url) {
    // The notification permission prompt of a first booking can still be open, and iOS
    // starts no authentication session from an inactive app.
    if (AppState.currentState !== 'active') {
      await waitForForeground();
    }
    if (await InAppBrowser.isAvailable()) {
      await InAppBrowser.openAuth(url, PAYMENT_RETURN_URL, BROWSER_OPTIONS);
    } else {
      await Linking.openURL(url);
      await waitForForeground();
    }
  },
};
