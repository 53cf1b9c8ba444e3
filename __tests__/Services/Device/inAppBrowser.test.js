import {AppState, Linking} from 'react-native';
import {InAppBrowser} from 'react-native-inappbrowser-reborn';
import {inAppBrowser} from '../../../src/Services/Device/inAppBrowser';

jest.mock('react-native-inappbrowser-reborn', () => ({
  InAppBrowser: {isAvailable: jest.fn(), openAuth: jest.fn()},
}));

const PAYMENT_URL = 'https://pay.example.test/1';

const flushPromises = () => new Promise(setImmediate);

async function emitAppState(appState) {
  await flushPromises();
  const [, listener] = AppState.addEventListener.mock.lastCall;
  listener(appState);
  await flushPromises();
}

beforeEach(() => {
  jest.clearAllMocks();
  AppState.currentState = 'active';
});

describe('with an in-app browser', () => {
  beforeEach(() => {
    InAppBrowser.isAvailable.mockResolvedValue(true);
  });

  it('opens a page that survives app switching and closes on layarbawean://payment', async () => {
    await inAppBrowser.openPaymentPage(PAYMENT_URL);

    expect(InAppBrowser.openAuth).toHaveBeenCalledWith(
      PAYMENT_URL,
      'layarbawean://payment',
      expect.objectContaining({showInRecents: true}),
    );
  });

  it('opens no page while a system prompt keeps the app inactive', async () => {
    AppState.currentState = 'inactive';

    inAppBrowser.openPaymentPage(PAYMENT_URL);
    await flushPromises();

    expect(InAppBrowser.openAuth).not.toHaveBeenCalled();
  });

  it('opens the page when an inactive app becomes active', async () => {
    AppState.currentState = 'inactive';
    inAppBrowser.openPaymentPage(PAYMENT_URL);

    await emitAppState('active');

    expect(InAppBrowser.openAuth).toHaveBeenCalledTimes(1);
  });

  it.each(['success', 'cancel'])(
    'resolves without a value on %s',
    async type => {
      InAppBrowser.openAuth.mockResolvedValueOnce({type});

      await expect(
        inAppBrowser.openPaymentPage(PAYMENT_URL),
      ).resolves.toBeUndefined();
    },
  );

  it('rejects when the page cannot be opened', async () => {
    InAppBrowser.openAuth.mockRejectedValueOnce(new Error('No activity'));

    await expect(inAppBrowser.openPaymentPage(PAYMENT_URL)).rejects.toThrow(
      'No activity',
    );
  });
});

describe('without an in-app browser', () => {
  beforeEach(() => {
    InAppBrowser.isAvailable.mockResolvedValue(false);
  });

  it('opens the default browser', async () => {
    inAppBrowser.openPaymentPage(PAYMENT_URL);
    await flushPromises();

    expect(Linking.openURL).toHaveBeenCalledWith(PAYMENT_URL);
  });

  it('stays pending while the app is in the background', async () => {
    const onResolved = jest.fn();
    inAppBrowser.openPaymentPage(PAYMENT_URL).then(onResolved);

    await emitAppState('background');

    expect(onResolved).not.toHaveBeenCalled();
  });

  it('resolves when the app becomes active', async () => {
    const onResolved = jest.fn();
    inAppBrowser.openPaymentPage(PAYMENT_URL).then(onResolved);

    await emitAppState('active');

    expect(onResolved).toHaveBeenCalled();
  });

  it('rejects when the device has no browser', async () => {
    Linking.openURL.mockRejectedValueOnce(new Error('No Activity found'));

    await expect(inAppBrowser.openPaymentPage(PAYMENT_URL)).rejects.toThrow(
      'No Activity found',
    );
  });
});
