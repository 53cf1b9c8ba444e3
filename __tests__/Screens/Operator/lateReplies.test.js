import {act} from '@testing-library/react-native';
import {buildDeparture} from '../../support/builders';
import {pressButton} from '../../support/interactions';
import {buildTour} from '../../support/listings';
import {renderOperatorScreen} from '../../support/operatorActions';
import {advanceTime, api, getCurrentRoute} from '../../support/renderApp';
import {buildVoyage} from '../../support/voyageBuilders';

const voyage = buildVoyage({status: 'delayed', activeBookingCount: 0});
const tour = buildTour();

/** Leaves the requests of `stub` unanswered until the returned function is called with a body. */
function deferReply(stub) {
  let resolveReply;
  stub.reply(
    () =>
      new Promise(resolve => {
        resolveReply = resolve;
      }),
  );
  return async body => {
    await act(async () => resolveReply([200, body]));
    await advanceTime(100);
  };
}

describe('a reply that arrives after its form was closed', () => {
  it.each([
    {
      name: 'DelayVoyage',
      params: {voyage},
      buttonName: 'Announce delay',
      url: '/voyages/voyage-1/delay',
      body: voyage,
    },
    {
      name: 'ResumeVoyage',
      params: {voyage},
      buttonName: 'Confirm this time',
      url: '/voyages/voyage-1/resumption',
      body: voyage,
    },
    {
      name: 'NewSchedule',
      params: {date: '2027-01-12', template: voyage},
      buttonName: 'Save',
      url: '/departures',
      body: {items: [buildDeparture()]},
    },
    {
      name: 'ListingForm',
      params: {category: 'tour', listing: tour},
      buttonName: 'Save',
      url: '/tours/tour-1',
      body: tour,
    },
  ])(
    'does not navigate for $name',
    async ({name, params, buttonName, url, body}) => {
      const sendReply = deferReply(api.onAny(url));
      await renderOperatorScreen(name, params);
      await pressButton(buttonName);
      await pressButton('Back');

      await sendReply(body);

      expect(getCurrentRoute().name).toBe('Home');
    },
  );
});
