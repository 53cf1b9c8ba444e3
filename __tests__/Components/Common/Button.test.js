import {render, screen} from '@testing-library/react-native';
import {Button} from '../../../src/Components/Common/Button';

it('sets disabled=false, not undefined, when isDisabled becomes false', () => {
  render(<Button title="Send receipt" isDisabled />);

  screen.rerender(<Button title="Send receipt" isDisabled={false} />);

  expect(screen.getByRole('button').props.accessibilityState.disabled).toBe(
    false,
  );
});

it('keeps its title as the accessibility label while isLoading', () => {
  render(<Button title="Send receipt" isLoading />);

  expect(screen.getByLabelText('Send receipt')).toBeBusy();
});
