import {act, fireEvent, screen} from '@testing-library/react-native';
import * as summaryModule from '../../../src/Components/Passengers/PassengerSummary';
import {buildDeparture, buildProfile} from '../../support/builders';
import {pressButton} from '../../support/interactions';
import {buildPassengerInput, fillPassenger} from '../../support/passengerForms';
import {
  advanceTime,
  api,
  getCurrentRoute,
  getRequests,
  renderApp,
  user,
} from '../../support/renderApp';

function renderPassengers({savedPassengers = [], ...params}) {
  api.onGet('/me/passengers').reply(200, {items: savedPassengers});
  api.onPost('/me/passengers').reply(201, {});
  return renderApp({
    profile: buildProfile({phone: '+6281255500101'}),
    route: ['Passengers', {departure: buildDeparture(), ...params}],
  });
}

describe('PassengersScreen', () => {
  it('opens Checkout with normalized passengers and the profile phone on the first', async () => {
    await renderPassengers({pax: 2});

    await fillPassenger("Mas'ud", '3525 1712 0590 0003');
    await pressButton('Next passenger');
    await user.press(screen.getByRole('radio', {name: 'Passport'}));
    await fillPassenger('Sutinah', 'a1234567');
    await pressButton('Continue');

    expect(getCurrentRoute().params.draft.input.passengers).toEqual([
      {
        fullName: "Mas'ud",
        idType: 'nik',
        idNumber: '3525171205900003',
        phone: '+6281255500101',
      },
      {
        fullName: 'Sutinah',
        idType: 'passport',
        idNumber: 'A1234567',
        phone: null,
      },
    ]);
  });

  it('re-renders none of the other 9 passengers while one is typed', async () => {
    const renderSummary = jest.spyOn(summaryModule, 'PassengerSummary');
    await renderPassengers({pax: 10});
    await advanceTime(1_000);
    const initialRenderCount = renderSummary.mock.calls.length;

    await user.type(screen.getByLabelText('Full name, as on the ID'), 'Siti');
    await user.type(screen.getByLabelText('ID number'), '35251');

    expect(
      screen.getByText('A national ID number has 16 digits.'),
    ).toBeOnTheScreen();
    expect(initialRenderCount).toBeGreaterThanOrEqual(9);
    expect(renderSummary).toHaveBeenCalledTimes(initialRenderCount);
  });

  it('keeps all 17 digits of a long NIK and refuses it', async () => {
    await renderPassengers({pax: 1});

    await fillPassenger('Siti', '35251712059000031');
    await pressButton('Continue');

    expect(screen.getByLabelText('ID number')).toHaveDisplayValue(
      '3525 1712 0590 0003 1',
    );
    expect(screen.getByText('17/16')).toBeOnTheScreen();
    expect(getCurrentRoute().name).toBe('Passengers');
  });

  it('refuses an ID number that another passenger has', async () => {
    await renderPassengers({pax: 2});
    await fillPassenger('Siti', '3525171205900003');
    await pressButton('Continue');

    await fillPassenger('Ridwan', '3525 1712 0590 0003');
    await pressButton('Continue');

    expect(
      screen.getByText('Another passenger has this ID number.'),
    ).toBeOnTheScreen();
  });

  it('keeps a passenger when a second tap on Continue precedes the next render', async () => {
    await renderPassengers({pax: 2});
    await fillPassenger('Siti', '3525171205900003');
    const continueButton = screen.getByRole('button', {name: 'Continue'});

    await act(async () => {
      fireEvent.press(continueButton);
      await jest.advanceTimersByTimeAsync(0);
      fireEvent.press(continueButton);
    });

    expect(screen.getByRole('button', {name: 'Edit Siti'})).toBeOnTheScreen();
  });

  it('requires the phone of the first passenger', async () => {
    await renderPassengers({pax: 1});

    await user.clear(screen.getByLabelText('Phone'));

    expect(
      screen.getByText('The first passenger needs a phone number.'),
    ).toBeOnTheScreen();
  });

  it('returns to a skipped passenger with the partial text', async () => {
    await renderPassengers({pax: 2});
    await fillPassenger('Siti', '352517');
    await pressButton('Fill in Passenger 2');
    await fillPassenger('Ridwan', '3525171205900011');

    await pressButton('Continue');

    expect(screen.getByLabelText('ID number')).toHaveDisplayValue('3525 17');
    expect(screen.getByRole('button', {name: 'Edit Ridwan'})).toBeOnTheScreen();
  });

  it('fills the form from a saved passenger', async () => {
    const passenger = buildPassengerInput({
      fullName: 'Hasan',
      idNumber: '3525171205900021',
      phone: null,
    });
    await renderPassengers({pax: 1, savedPassengers: [passenger]});

    await pressButton('Hasan');

    expect(screen.getByLabelText('ID number')).toHaveDisplayValue(
      '3525 1712 0590 0021',
    );
    expect(screen.getByLabelText('Phone')).toHaveDisplayValue('0812 5550 0101');
  });

  it('offers a saved passenger only once per booking', async () => {
    await renderPassengers({
      pax: 2,
      savedPassengers: [buildPassengerInput({fullName: 'Hasan'})],
    });

    await pressButton('Hasan');
    await pressButton('Continue');

    expect(screen.getByRole('button', {name: 'Edit Hasan'})).toBeOnTheScreen();
    expect(screen.getAllByText('Hasan')).toHaveLength(1);
  });

  it('edits a passenger who was typed for another departure', async () => {
    await renderPassengers({
      pax: 1,
      passengers: [buildPassengerInput({fullName: 'Siti'})],
    });

    await pressButton('Edit Siti');
    await user.type(
      screen.getByLabelText('Full name, as on the ID'),
      ' Aminah',
    );
    await pressButton('Continue');

    expect(getCurrentRoute().params.draft.passengerNames).toEqual([
      'Siti Aminah',
    ]);
  });

  it('saves only the passengers with Save for next time', async () => {
    await renderPassengers({pax: 2});
    await fillPassenger('Siti', '3525171205900003');
    await user.press(
      screen.getByRole('checkbox', {name: 'Save for next time', checked: true}),
    );
    await pressButton('Continue');
    await fillPassenger('Ridwan', '3525171205900011');

    await pressButton('Continue');

    expect(getRequests('post', '/me/passengers')).toMatchObject([
      {body: {fullName: 'Ridwan'}},
    ]);
  });

  it('asks before Back discards typed text', async () => {
    await renderPassengers({pax: 1});
    await fillPassenger('Siti', '');

    await pressButton('Back');

    expect(screen.getByText('Discard your changes?')).toBeOnTheScreen();
  });
});
