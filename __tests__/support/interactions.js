import {screen} from '@testing-library/react-native';
import {user} from './renderApp';

/** Waits for a button with this accessible name, and presses it. */
export const pressButton = async name =>
  user.press(await screen.findByRole('button', {name}));
