import {screen} from '@testing-library/react-native';
import {api, renderApp, user} from '../support/renderApp';

describe('ScreenErrorBoundary', () => {
  it('keeps the other tabs usable when Home cannot render', async () => {
    jest.spyOn(console, 'error').mockImplementation(() => {});
    api.onGet('/places').reply(200, {items: [null]});
    await renderApp();
    await screen.findByText('This did not load');

    await user.press(screen.getByRole('tab', {name: 'Account'}));

    expect(screen.getByText('Language')).toBeOnTheScreen();
  });
});
