import {screen} from '@testing-library/react-native';
import {pressButton} from '../../support/interactions';
import {renderOperatorScreen} from '../../support/operatorActions';
import {api, getCurrentRoute} from '../../support/renderApp';
import {buildVoyage} from '../../support/voyageBuilders';

function renderSummary(overrides) {
  api.onGet('/operator/summary').reply(200, {
    date: '2027-01-10',
    voyages: [],
    receiptCount: 0,
    overdueReceiptCount: 0,
    nextReviewDueAt: null,
    refundCount: 0,
    refundIdr: 0,
    pickupCount: 0,
    receivedTodayIdr: 0,
    ...overrides,
  });
  return renderOperatorScreen('OperatorHome');
}

describe('OperatorHomeScreen', () => {
  it('leads to Schedules when there is no voyage', async () => {
    await renderSummary({voyages: []});

    await pressButton(/No departures today/);

    expect(getCurrentRoute().name).toBe('Schedules');
  });

  it('opens check-in for the first voyage that has not departed', async () => {
    await renderSummary({
      voyages: [
        buildVoyage({id: 'early', status: 'departed'}),
        buildVoyage({id: 'late'}),
      ],
    });

    await pressButton('Check in passengers');

    expect(getCurrentRoute()).toMatchObject({
      name: 'CheckIn',
      params: {voyageId: 'late'},
    });
  });

  it('distinguishes voyages without a time by their former time', async () => {
    const delay = {
      status: 'delayed',
      statusReason: 'high_waves',
      isDepartureTimeUnknown: true,
    };

    await renderSummary({
      voyages: [
        buildVoyage({...delay, id: 'friday', departAt: '2027-01-08T02:00:00Z'}),
        buildVoyage({
          ...delay,
          id: 'saturday',
          departAt: '2027-01-09T02:00:00Z',
        }),
      ],
    });

    expect(screen.getByText(/Was Fri 8 Jan · 09:00/)).toBeOnTheScreen();
    expect(screen.getByText(/Was Sat 9 Jan · 09:00/)).toBeOnTheScreen();
  });

  it.each([
    [
      '112 of 268 passengers checked in',
      {voyages: [buildVoyage({checkedInPax: 112, ticketedPax: 268})]},
    ],
    [
      'Most urgent: due in 2 h 48 min',
      {receiptCount: 3, nextReviewDueAt: '2027-01-10T05:48:30Z'},
    ],
    ['2 receipts overdue', {receiptCount: 3, overdueReceiptCount: 2}],
    ['Rp915,000 to send', {refundCount: 2, refundIdr: 915_000}],
  ])('shows "%s"', async (expectedText, summary) => {
    await renderSummary(summary);

    expect(screen.getByText(expectedText)).toBeOnTheScreen();
  });
});
