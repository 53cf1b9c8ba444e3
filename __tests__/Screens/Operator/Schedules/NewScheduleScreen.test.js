import {screen} from '@testing-library/react-native';
import {pressButton} from '../../../support/interactions';
import {pickHour, renderOperatorScreen} from '../../../support/operatorActions';
import {api, getRequests, user} from '../../../support/renderApp';
import {buildVoyage} from '../../../support/voyageBuilders';

const renderFilledForm = (date = '2027-01-12') =>
  renderOperatorScreen('NewSchedule', {date, template: buildVoyage()});

const toggleRecurrence = () => user.press(screen.getByText('Repeat weekly'));

describe('NewScheduleScreen', () => {
  it('marks the missing fields and sends nothing', async () => {
    await renderOperatorScreen('NewSchedule', {date: '2027-01-12'});

    await pressButton('Save');

    expect(await screen.findAllByText('This is required.')).toHaveLength(4);
    expect(screen.getByText('Choose at least one class.')).toBeOnTheScreen();
    expect(getRequests('post', '/departures')).toEqual([]);
  });

  it('refuses a departure time that has passed', async () => {
    await renderFilledForm('2027-01-10');

    await pressButton('Save');

    expect(
      await screen.findByText('That departure time has passed.'),
    ).toBeOnTheScreen();
  });

  it('says that an earlier arrival time is on the next day', async () => {
    await renderFilledForm();

    await pickHour('Departure time', '21');
    await pickHour('Arrival time', '06');

    expect(
      screen.getByText('Arrives the next day, after 9 h'),
    ).toBeOnTheScreen();
  });

  it('proposes an airport for a flight', async () => {
    await renderFilledForm();

    await user.press(screen.getByRole('radio', {name: 'Flight'}));

    expect(
      screen.getByLabelText('Mainland airport: Surabaya'),
    ).toBeOnTheScreen();
  });

  it('offers only the terminals with an airport for a flight', async () => {
    await renderFilledForm();
    await user.press(screen.getByRole('radio', {name: 'Flight'}));

    await pressButton(/^Mainland airport:/);

    expect(screen.getByText('Sumenep')).toBeOnTheScreen();
    expect(screen.queryByText('Gresik')).toBeNull();
  });

  it('marks duplicates in the preview and excludes them from the count', async () => {
    api.onPost('/departures/preview').reply(200, {
      items: [
        {departAt: '2027-01-12T02:00:00Z', isDuplicate: true},
        {departAt: '2027-01-19T02:00:00Z', isDuplicate: false},
      ],
    });
    await renderFilledForm();
    await toggleRecurrence();
    await user.press(screen.getByText('Tue'));
    await pressButton(/^Until:/);
    await user.press(screen.getByLabelText('Tue 19 Jan 2027'));

    await pressButton('Preview dates');

    expect(await screen.findByText('Tue 12 · exists')).toBeOnTheScreen();
    expect(screen.getByText('Add 1 departure')).toBeOnTheScreen();
  });

  it('drops the errors of a recurrence that is turned off', async () => {
    await renderFilledForm();
    await toggleRecurrence();
    await pressButton('Preview dates');
    await screen.findByText('Check the marked fields.');

    await toggleRecurrence();

    expect(screen.queryByText('Check the marked fields.')).toBeNull();
  });

  it('ignores the empty fields of a class that was deselected', async () => {
    await renderFilledForm();
    await user.press(screen.getByRole('checkbox', {name: 'VIP'}));
    await user.press(screen.getByRole('checkbox', {name: 'VIP'}));

    await pressButton('Save');

    expect(getRequests('post', '/departures')[0].body.classes).toMatchObject([
      {class: 'executive'},
    ]);
  });

  it('sends the same schedule on Retry', async () => {
    api.onPost('/departures').reply(500, {code: 'internal_error', params: {}});
    await renderFilledForm();
    await pressButton('Save');

    await pressButton('Retry');

    const [firstRequest, secondRequest] = getRequests('post', '/departures');
    expect(secondRequest.body).toEqual(firstRequest.body);
  });

  it('asks before Back discards a changed form', async () => {
    await renderFilledForm();
    await user.paste(screen.getByLabelText('Vessel name'), 'Nusa Samudra');

    await pressButton('Back');

    expect(screen.getByText('Discard your changes?')).toBeOnTheScreen();
  });
});
