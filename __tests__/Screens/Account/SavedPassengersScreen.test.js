import {screen} from '@testing-library/react-native';
import {buildProfile} from '../../support/builders';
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

const savedPassenger = {
  id: 'saved-1',
  ...buildPassengerInput({fullName: 'Hasan', idNumber: '3525171205900021'}),
};

function renderList(items) {
  api.onGet('/me/passengers').reply(200, {items});
  return renderApp({profile: buildProfile(), route: ['SavedPassengers']});
}

async function addPassenger(fullName, idNumber) {
  await pressButton('Add passenger');
  await fillPassenger(fullName, idNumber);
  await pressButton('Save');
}

describe('SavedPassengersScreen', () => {
  it('masks the ID number and does not store it on the phone', async () => {
    const {storage} = await renderList([savedPassenger]);

    await advanceTime(5_000);

    expect(screen.getByText('NIK ···· 0021')).toBeOnTheScreen();
    expect([...storage.items.values()].join()).not.toContain(
      '3525171205900021',
    );
  });

  it('adds a passenger without a phone and returns to the list', async () => {
    api.onPost('/me/passengers').reply(201, savedPassenger);
    await renderList([]);

    await addPassenger('Sutinah', '3525 1712 0590 0003');

    expect(getRequests('post', '/me/passengers')).toMatchObject([
      {
        body: {
          fullName: 'Sutinah',
          idType: 'nik',
          idNumber: '3525171205900003',
          phone: null,
        },
      },
    ]);
    expect(getCurrentRoute().name).toBe('SavedPassengers');
  });

  it('refuses a new passenger who would replace a saved one', async () => {
    await renderList([savedPassenger]);

    await addPassenger('Sutinah', savedPassenger.idNumber);

    expect(
      screen.getByText('Another passenger has this ID number.'),
    ).toBeOnTheScreen();
  });

  it('keeps the typed text after a failed save', async () => {
    api
      .onPost('/me/passengers')
      .reply(500, {code: 'internal_error', params: {}});
    await renderList([]);

    await addPassenger('Sutinah', '3525171205900003');

    expect(
      await screen.findByRole('button', {name: 'Retry'}),
    ).toBeOnTheScreen();
    expect(screen.getByDisplayValue('Sutinah')).toBeOnTheScreen();
  });

  it('edits a passenger', async () => {
    api.onPut('/me/passengers/saved-1').reply(200, savedPassenger);
    await renderList([savedPassenger]);
    await user.press(screen.getByText('Hasan'));

    await fillPassenger('Hasan Basri', savedPassenger.idNumber);
    await pressButton('Save');

    expect(getRequests('put', '/me/passengers/saved-1')).toMatchObject([
      {body: {fullName: 'Hasan Basri'}},
    ]);
  });

  it('removes a passenger after a confirmation', async () => {
    api.onDelete('/me/passengers/saved-1').reply(204);
    await renderList([savedPassenger]);
    await user.press(screen.getByText('Hasan'));
    api.onGet('/me/passengers').reply(200, {items: []});

    await pressButton('Remove passenger');
    await pressButton('Remove');

    expect(getRequests('delete', '/me/passengers/saved-1')).toHaveLength(1);
    expect(
      await screen.findByText('No saved passengers yet'),
    ).toBeOnTheScreen();
  });
});
