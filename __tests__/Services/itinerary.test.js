import {parseItineraryStop} from '../../src/Services/itinerary';

describe('parseItineraryStop', () => {
  it.each([
    ['07:30 Lunch', '07:30'],
    ['7.30 Lunch', '07:30'],
    ['07.30 WIB - Lunch', '07:30'],
    ['12:00: Lunch', '12:00'],
    ['12.00 - 13.00 Lunch', '12:00–13:00'],
  ])('reads the time of %p as %p', (line, expectedTime) => {
    expect(parseItineraryStop(line)).toEqual({
      time: expectedTime,
      activity: 'Lunch',
    });
  });

  it.each(['Lunch at 12:00', '15.000 entry fee', '25:00 Lunch', '12:00'])(
    'keeps %p whole',
    line => {
      expect(parseItineraryStop(line)).toEqual({time: null, activity: line});
    },
  );
});
