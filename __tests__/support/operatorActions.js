import {screen} from '@testing-library/react-native';
import {buildProfile} from './builders';
import {pressButton} from './interactions';
import {renderApp, user} from './renderApp';

/** Starts the app as an operator, on one screen. */
export const renderOperatorScreen = (name, params, adapters) =>
  renderApp({
    route: [name, params],
    profile: buildProfile({role: 'operator'}),
    adapters,
  });

/** Sets the TimeField with this `label` to a whole `hour`, given as `09`. */
export async function pickHour(label, hour) {
  await pressButton(new RegExp(`^${label}:`));
  await user.press(screen.getByLabelText(`Hour ${hour}`));
  await user.press(screen.getByLabelText('Minute 00'));
  await pressButton('Done');
}
