import {fireEvent, screen} from '@testing-library/react-native';
import {pressButton} from '../../../support/interactions';
import {buildTour} from '../../../support/listings';
import {renderOperatorScreen} from '../../../support/operatorActions';
import {api, getRequests, user} from '../../../support/renderApp';

const getButton = name => screen.getByRole('button', {name});
const getField = label => screen.getByLabelText(label);
const getSavedTour = () => getRequests('put', '/tours/tour-1')[0].body;

const renderForm = params => renderOperatorScreen('ListingForm', params);

function renderTourForm(overrides) {
  const listing = buildTour(overrides);
  api.onPut('/tours/tour-1').reply(200, listing);
  return renderForm({category: 'tour', listing});
}

describe('ListingFormScreen', () => {
  it('sends a price typed as "Rp 150.000" as 150000', async () => {
    await renderTourForm();
    await user.paste(getField('Price per person'), 'Rp 150.000');

    await pressButton('Save');

    expect(getSavedTour().priceIdr).toBe(150_000);
  });

  it('sends one request on a double tap', async () => {
    await renderTourForm();
    const saveButton = getButton('Save');

    fireEvent.press(saveButton);
    fireEvent.press(saveButton);
    await screen.findByText(/^Saved/);

    expect(getRequests('put', '/tours/tour-1')).toHaveLength(1);
  });

  it('refuses a tour without a title in either language', async () => {
    await renderTourForm({titleId: '', titleEn: ' '});

    await pressButton('Save');

    expect(
      screen.getByText('Fill this in for at least one language.'),
    ).toBeOnTheScreen();
    expect(getRequests('put', '/tours/tour-1')).toEqual([]);
  });

  it('clears the title error when the English title is typed', async () => {
    await renderTourForm({titleId: '', titleEn: ''});
    await pressButton('Save');

    await user.paste(getField('Title (English)'), 'Reef');

    expect(screen.queryByText(/at least one language/)).toBeNull();
  });

  it('shows a refusal of params.field and keeps the typed value', async () => {
    await renderTourForm();
    api.onPut('/tours/tour-1').reply(409, {
      code: 'capacity_below_seats_sold',
      params: {field: 'maxParticipants', seatsSold: 6},
    });
    await user.paste(getField('Participants per day'), '4');

    await pressButton('Save');

    expect(
      await screen.findByText('Capacity cannot be below the 6 already sold.'),
    ).toBeOnTheScreen();
    expect(getField('Participants per day')).toHaveDisplayValue('4');
  });

  it('shows a failure that names no field', async () => {
    await renderTourForm();
    api
      .onPut('/tours/tour-1')
      .reply(503, {code: 'service_unavailable', params: {}});

    await pressButton('Save');

    expect(await screen.findByText(/The service is busy/)).toBeOnTheScreen();
  });

  it('asks before Back discards typed text', async () => {
    await renderTourForm();
    await user.paste(getField('Title (English)'), 'Reef');

    await pressButton('Back');

    expect(screen.getByText('Discard your changes?')).toBeOnTheScreen();
  });
});

describe('ListingFormScreen photos', () => {
  it('sends the chosen cover first', async () => {
    await renderTourForm({photoIds: ['a', 'b', 'c']});
    await pressButton('Make cover: photo 3');

    await pressButton('Save');

    expect(getSavedTour().photoIds).toEqual(['c', 'a', 'b']);
  });

  it('omits a removed photo', async () => {
    await renderTourForm({photoIds: ['a', 'b']});
    await pressButton('Remove photo 1');

    await pressButton('Save');

    expect(getSavedTour().photoIds).toEqual(['b']);
  });

  it('asks before Back discards a photo change', async () => {
    await renderTourForm({photoIds: ['a']});
    await pressButton('Remove photo 1');

    await pressButton('Back');

    expect(screen.getByText('Discard your changes?')).toBeOnTheScreen();
  });

  it('shows the progress and disables Save during an upload', async () => {
    api.onPost('/photos').reply(({onUploadProgress}) => {
      onUploadProgress({progress: 0.4});
      return new Promise(() => {});
    });
    await renderTourForm();

    await pressButton('Choose a file');

    expect(await screen.findByLabelText('Uploading 40%')).toBeOnTheScreen();
    expect(getButton('Save')).toBeDisabled();
  });

  it('saves a photo whose upload succeeds on Retry', async () => {
    api.onPost('/photos').reply(503, {code: 'service_unavailable', params: {}});
    await renderTourForm();
    await pressButton('Choose a file');
    api.onPost('/photos').reply(201, {id: 'photo-1'});

    await pressButton('Retry');
    await pressButton('Save');

    expect(getSavedTour().photoIds).toEqual(['photo-1']);
  });

  it('keeps the picked order when uploads finish in reverse', async () => {
    const resolvers = [];
    api
      .onPost('/photos')
      .reply(() => new Promise(resolve => resolvers.push(resolve)));
    await renderTourForm();
    await pressButton('Choose a file');
    await pressButton('Choose a file');

    resolvers[1]([201, {id: 'second'}]);
    await screen.findByText('Make cover');
    resolvers[0]([201, {id: 'first'}]);
    await screen.findByText('Cover');
    await pressButton('Save');

    expect(getSavedTour().photoIds).toEqual(['first', 'second']);
  });

  it('offers no picker at maxListingPhotoCount', async () => {
    await renderTourForm({
      photoIds: Array.from({length: 10}, (_, index) => `photo-${index}`),
    });

    expect(screen.queryByText('Choose a file')).toBeNull();
  });
});

describe('ListingFormScreen coordinates', () => {
  it.each(['paste', 'type'])(
    'splits a pair entered by %s into both fields',
    async inputMethod => {
      await renderForm({category: 'hotel'});

      await user[inputMethod](getField('Latitude'), '-5.8456, 112.6432');

      expect(getField('Latitude')).toHaveDisplayValue('-5.8456');
      expect(getField('Longitude')).toHaveDisplayValue('112.6432');
    },
  );

  it('warns when the latitude lacks its minus sign', async () => {
    await renderForm({category: 'hotel'});

    await user.paste(getField('Latitude'), '5.8456, 112.6432');

    expect(
      screen.getByText('This point is 1,301 km from Bawean port'),
    ).toBeOnTheScreen();
  });
});
