import {
  buildNewTimeValues,
  buildScheduleInput,
  buildScheduleValues,
  buildVoyageInput,
  buildVoyageValues,
  willNotifyTravellers,
} from '../../src/Services/voyageForm';
import {buildVoyage} from '../support/voyageBuilders';

const buildValues = overrides => ({
  ...buildScheduleValues('2027-01-31', buildVoyage()),
  ...overrides,
});

describe('buildScheduleInput', () => {
  it('puts an arriveTime before departTime on the next day', () => {
    const values = buildValues({departTime: '21:00', arriveTime: '06:00'});

    expect(buildScheduleInput(values)).toMatchObject({
      departAt: '2027-01-31T14:00:00.000Z',
      arriveAt: '2027-01-31T23:00:00.000Z',
    });
  });

  it.each(['150.000', '150,000', 'Rp 150000'])(
    'reads the fare %s as 150000',
    fare => {
      const values = buildValues({
        classes: {executive: {fare, capacity: '80'}},
      });

      expect(buildScheduleInput(values).classes).toEqual([
        {class: 'executive', fareIdr: 150_000, capacity: 80},
      ]);
    },
  );

  it('omits recurrence when isRecurring is false', () => {
    const values = buildValues({
      isRecurring: false,
      weekdays: [1],
      untilDate: '2027-02-28',
    });

    expect(buildScheduleInput(values).recurrence).toBeUndefined();
  });
});

describe('willNotifyTravellers', () => {
  it.each([
    [{}, false],
    [{vesselOrFlightNo: 'Nusa Samudra'}, false],
    [{departTime: '10:00'}, true],
    [{arriveTime: '13:00'}, true],
    [{mainlandTerminal: 'paciran'}, true],
  ])('for the changes %j returns %s', (changes, expected) => {
    const voyage = buildVoyage({activeBookingCount: 1});
    const input = buildVoyageInput({...buildVoyageValues(voyage), ...changes});

    expect(willNotifyTravellers(voyage, input)).toBe(expected);
  });

  it('returns false when activeBookingCount is 0', () => {
    const input = buildVoyageInput(buildValues({departTime: '10:00'}));

    expect(
      willNotifyTravellers(buildVoyage({activeBookingCount: 0}), input),
    ).toBe(false);
  });
});

describe('buildNewTimeValues', () => {
  it('keeps the time that a delay announced', () => {
    expect(
      buildNewTimeValues(buildVoyage({status: 'delayed'}), '2027-01-10'),
    ).toEqual({departDate: '2027-01-12', departTime: '09:00'});
  });

  it('starts from today when a voyage has waited past its date', () => {
    const voyage = buildVoyage({
      status: 'delayed',
      isDepartureTimeUnknown: true,
    });

    expect(buildNewTimeValues(voyage, '2027-01-15')).toEqual({
      departDate: '2027-01-15',
      departTime: '',
    });
  });
});
