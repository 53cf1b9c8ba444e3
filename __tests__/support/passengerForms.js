import {fireEvent, screen} from '@testing-library/react-native';
import {advanceTime} from './renderApp';

export const buildPassengerInput = overrides => ({
  fullName: 'Siti Rahmawati',
  idType: 'nik',
  idNumber: '3525171205900003',
  phone: '+6281255500142',
  ...overrides,
});

/** Pastes a name and an ID number into the open passenger form. */
export async function fillPassenger(fullName, idNumber) {
  fireEvent.changeText(
    screen.getByLabelText('Full name, as on the ID'),
    fullName,
  );
  fireEvent.changeText(screen.getByLabelText('ID number'), idNumber);
  await advanceTime(0);
}
