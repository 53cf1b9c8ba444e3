import {fireEvent, screen} from '@testing-library/react-native';
import {buildProfile} from '../../support/builders';
import {PICKED_IMAGE} from '../../support/fakeAdapters';
import {pressButton} from '../../support/interactions';
import {
  advanceTime,
  api,
  getCurrentRoute,
  getRequests,
  renderApp,
  user,
} from '../../support/renderApp';

const renderScreen = () =>
  renderApp({route: ['EditProfile'], profile: buildProfile()});

const typeName = name =>
  fireEvent.changeText(screen.getByLabelText('Your name'), name);

describe('EditProfileScreen', () => {
  it('closes after saving the name', async () => {
    api.onPatch('/me').reply(200, buildProfile({name: "Nur'aini"}));
    await renderScreen();
    typeName("Nur'aini");

    await user.press(screen.getByRole('button', {name: 'Save'}));
    await advanceTime(100);

    expect(getCurrentRoute().name).toBe('Home');
  });

  it('keeps the typed name when saving fails', async () => {
    api.onPatch('/me').reply(503, {code: 'service_unavailable', params: {}});
    await renderScreen();
    typeName("Nur'aini");

    await user.press(screen.getByRole('button', {name: 'Save'}));

    expect(await screen.findByText(/The service is busy/)).toBeOnTheScreen();
    expect(screen.getByLabelText('Your name')).toHaveDisplayValue("Nur'aini");
  });

  it('asks before Back discards a changed name', async () => {
    await renderScreen();
    typeName("Nur'aini");

    await user.press(screen.getByRole('button', {name: 'Back'}));

    expect(screen.getByText('Discard your changes?')).toBeOnTheScreen();
  });

  it('shows the new profile after a 401 and a sign-in as someone else', async () => {
    const otherProfile = buildProfile({id: 'profile-2', name: 'Ahmad Fauzi'});
    api.onPatch('/me').replyOnce(401, {code: 'unauthenticated', params: {}});
    api
      .onPost('/auth/request-code')
      .reply(200, {phone: otherProfile.phone, resendAfterSeconds: 60});
    api
      .onPost('/auth/verify')
      .reply(200, {token: 'new-token', profile: otherProfile});
    await renderScreen();
    await pressButton('Save');
    await pressButton('Send code');

    fireEvent.changeText(
      await screen.findByLabelText('Six-digit code'),
      '123456',
    );
    await advanceTime(100);

    expect(screen.getByLabelText('Your name')).toHaveDisplayValue(
      'Ahmad Fauzi',
    );
  });

  it('does not upload a photo larger than maxImageBytes', async () => {
    const {filePicker} = await renderScreen();
    filePicker.pickImage.mockResolvedValue({
      status: 'picked',
      image: {...PICKED_IMAGE, sizeBytes: 11_000_000},
    });

    await user.press(screen.getByRole('button', {name: 'Choose a file'}));

    expect(screen.getByText(/over 10 MB/)).toBeOnTheScreen();
    expect(getRequests('post', '/me/photo')).toEqual([]);
  });
});
