import {fireEvent, screen} from '@testing-library/react-native';
import {buildProfile} from '../../support/builders';
import {
  advanceTime,
  api,
  getCurrentRoute,
  getRequests,
  renderApp,
  user,
} from '../../support/renderApp';

const PHONE = '+6281255500142';

beforeEach(() => {
  api
    .onPost('/auth/request-code')
    .reply(200, {phone: PHONE, resendAfterSeconds: 60});
  api
    .onPost('/auth/verify')
    .reply(200, {token: 'new-token', profile: buildProfile()});
});

async function submitPhone(number = '0812-5550-0142') {
  fireEvent.changeText(screen.getByLabelText('Mobile number'), number);
  await user.press(screen.getByRole('button', {name: 'Send code'}));
}

async function submitCode(code = '123456') {
  fireEvent.changeText(await screen.findByLabelText('Six-digit code'), code);
  await advanceTime(100);
}

describe('SignInScreen', () => {
  it('parses the number for the selected country', async () => {
    await renderApp({route: ['SignIn']});
    await user.press(screen.getByRole('button', {name: 'Country code: +62'}));
    await user.press(screen.getByText('Malaysia (+60)'));

    await submitPhone('012-345 6789');

    expect(getRequests('post', '/auth/request-code')[0].body.phone).toBe(
      '+60123456789',
    );
  });

  it('hides the country picker when the number has a calling code', async () => {
    await renderApp({route: ['SignIn']});

    fireEvent.changeText(screen.getByLabelText('Mobile number'), '+686 72');

    expect(screen.queryByText('+62')).toBeNull();
  });

  it('sends no request for an invalid number', async () => {
    await renderApp({route: ['SignIn']});

    await submitPhone('0812');

    expect(screen.getByText('Enter a valid mobile number.')).toBeOnTheScreen();
    expect(getRequests('post', '/auth/request-code')).toEqual([]);
  });

  it('requests one code when the return key is pressed during a slow request', async () => {
    api.onPost('/auth/request-code').reply(() => new Promise(() => {}));
    await renderApp({route: ['SignIn']});
    await submitPhone();

    fireEvent(screen.getByLabelText('Mobile number'), 'submitEditing');
    await advanceTime(100);

    expect(getRequests('post', '/auth/request-code')).toHaveLength(1);
  });

  it('names the wait after a 429', async () => {
    api
      .onPost('/auth/request-code')
      .reply(429, {code: 'rate_limited', params: {retryAfterSeconds: 1_200}});
    await renderApp({route: ['SignIn']});

    await submitPhone();

    expect(await screen.findByText(/Try again in 20 min/)).toBeOnTheScreen();
  });

  it('stores the token in the keychain only', async () => {
    const {keychain, storage} = await renderApp({route: ['SignIn']});
    await submitPhone();

    await submitCode();

    expect(keychain.token).toBe('new-token');
    expect([...storage.items.values()].join()).not.toContain('new-token');
  });

  it('registers the installation ID', async () => {
    await renderApp({route: ['SignIn']});
    await submitPhone();

    await submitCode();

    expect(getRequests('patch', '/me')[0].body).toEqual({
      pushToken: expect.any(String),
    });
  });

  it('takes the code from a pasted SMS', async () => {
    await renderApp({route: ['SignIn']});
    await submitPhone();

    await submitCode(
      '482 913 is your Layar Bawean code. It is valid for 5 minutes.',
    );

    expect(getRequests('post', '/auth/verify')[0].body.code).toBe('482913');
  });

  it('continues to nextRoute', async () => {
    await renderApp({route: ['SignIn', {nextRoute: {name: 'Inbox'}}]});
    await submitPhone();

    await submitCode();

    expect(getCurrentRoute().name).toBe('Inbox');
  });

  it('asks a new profile for its name', async () => {
    api
      .onPost('/auth/verify')
      .reply(200, {token: 'new-token', profile: buildProfile({name: ''})});
    await renderApp({route: ['SignIn']});
    await submitPhone();

    await submitCode();

    expect(screen.getByLabelText('Your name')).toBeOnTheScreen();
  });

  it('keeps the code when the server is unreachable', async () => {
    api.onPost('/auth/verify').networkError();
    await renderApp({route: ['SignIn']});
    await submitPhone();

    await submitCode('123456');

    expect(screen.getByLabelText('Six-digit code')).toHaveDisplayValue(
      '123456',
    );
  });

  it('offers no Retry for an incomplete code', async () => {
    api.onPost('/auth/verify').networkError();
    await renderApp({route: ['SignIn']});
    await submitPhone();
    await submitCode('123456');

    await submitCode('12345');

    expect(screen.queryByRole('button', {name: 'Retry'})).toBeNull();
  });

  it('enables resend after resendAfterSeconds', async () => {
    await renderApp({route: ['SignIn']});
    await submitPhone();
    await screen.findByRole('button', {name: /^New code in/, disabled: true});

    await advanceTime(61_000);

    expect(screen.getByRole('button', {name: 'Send a new code'})).toBeEnabled();
  });
});
