import {formatInteger, parseRupiah} from './currency';
import {
  addDays,
  addTime,
  combineDateAndTime,
  formatTime,
  getMinutesBetween,
  getWibDate,
} from './dateTime';

/** Converts between the values of the schedule forms and the API's voyages. */

/** @typedef {import('./Api/baseApi').Schemas} Schemas */

export const SEAT_CLASSES = ['economy', 'executive', 'vip'];

/** The first of each mode is its default. Gresik and Paciran have no airport. */
export const TERMINALS_BY_MODE = {
  ferry: ['gresik', 'paciran', 'surabaya', 'sumenep'],
  flight: ['surabaya', 'sumenep'],
};

// The server notifies a voyage's travellers when an edit changes one of these.
const ANNOUNCED_FIELDS = ['departAt', 'arriveAt', 'mainlandTerminal'];

function buildClassValues(voyageClasses) {
  const entries = SEAT_CLASSES.map(name => {
    const seatClass = voyageClasses.find(candidate => candidate.class === name);
    const fields = seatClass
      ? {
          fare: formatInteger(seatClass.fareIdr),
          capacity: String(seatClass.capacity),
        }
      : {fare: '', capacity: ''};
    return [name, fields];
  });
  return {
    offeredClasses: voyageClasses.map(seatClass => seatClass.class),
    classes: Object.fromEntries(entries),
  };
}

/**
 * Returns the form values of an existing voyage.
 * @param {Schemas['Voyage']} voyage
 */
export const buildVoyageValues = voyage => ({
  mode: voyage.mode,
  direction: voyage.direction,
  mainlandTerminal: voyage.mainlandTerminal,
  carrier: voyage.carrier,
  vesselOrFlightNo: voyage.vesselOrFlightNo,
  departDate: getWibDate(voyage.departAt),
  departTime: formatTime(voyage.departAt),
  arriveTime: formatTime(voyage.arriveAt),
  ...buildClassValues(voyage.classes),
});

/**
 * Returns the form values of a new schedule.
 * @param {Schemas['Voyage']} [template] A voyage to copy everything but the date from.
 */
export const buildScheduleValues = (departDate, template) => ({
  mode: 'ferry',
  direction: 'to_island',
  mainlandTerminal: TERMINALS_BY_MODE.ferry[0],
  carrier: '',
  vesselOrFlightNo: '',
  departTime: '',
  arriveTime: '',
  ...buildClassValues([]),
  ...(template && buildVoyageValues(template)),
  departDate,
  isRecurring: false,
  weekdays: [],
  untilDate: '',
});

/** Returns the reason and note of a voyage's delay, or the commonest reason. */
export const buildReasonValues = ({statusReason, statusNote}) => ({
  statusReason: statusReason ?? 'high_waves',
  statusNote: statusNote ?? '',
});

/** Returns the new time that a delay announced. Without one, `departTime` is left to choose. */
export function buildNewTimeValues(
  {status, departAt, isDepartureTimeUnknown},
  today,
) {
  const departDate = getWibDate(departAt);
  if (status === 'delayed' && !isDepartureTimeUnknown) {
    return {departDate, departTime: formatTime(departAt)};
  }
  return {departDate: departDate > today ? departDate : today, departTime: ''};
}

export const getDepartAt = ({departDate, departTime}) =>
  combineDateAndTime(departDate, departTime);

/** An `arriveTime` before `departTime` is on the next day: no crossing takes 24 hours. */
export const isOvernight = ({departTime, arriveTime}) =>
  arriveTime < departTime;

const getArriveAt = values =>
  combineDateAndTime(
    addDays(values.departDate, isOvernight(values) ? 1 : 0),
    values.arriveTime,
  );

export const hasDuration = ({departTime, arriveTime}) =>
  departTime !== '' && arriveTime !== '' && departTime !== arriveTime;

export const getDurationMinutes = values =>
  getMinutesBetween(getDepartAt(values), getArriveAt(values));

/** Returns the `arriveTime` that keeps the duration of `values` for a new `departTime`. */
export const shiftArriveTime = (values, departTime) =>
  formatTime(
    addTime(
      getDepartAt({...values, departTime}),
      getDurationMinutes(values),
      'minutes',
    ),
  );

/** @returns {Schemas['VoyageInput']} */
export const buildVoyageInput = values => ({
  carrier: values.carrier.trim(),
  vesselOrFlightNo: values.vesselOrFlightNo.trim(),
  mainlandTerminal: values.mainlandTerminal,
  departAt: getDepartAt(values),
  arriveAt: getArriveAt(values),
  classes: values.offeredClasses.map(name => ({
    class: name,
    fareIdr: parseRupiah(values.classes[name].fare),
    capacity: Number(values.classes[name].capacity),
  })),
});

/** @returns {Schemas['ScheduleInput']} */
export function buildScheduleInput(values) {
  const {mode, direction, isRecurring, weekdays, untilDate} = values;
  return {
    mode,
    direction,
    ...buildVoyageInput(values),
    recurrence: isRecurring ? {weekdays, untilDate} : undefined,
  };
}

/**
 * Tells whether saving an edit sends the voyage's travellers a notification and an SMS.
 * @param {Schemas['Voyage']} voyage
 * @param {Schemas['VoyageInput']} input
 */
export const willNotifyTravellers = (voyage, input) =>
  voyage.activeBookingCount > 0 &&
  ANNOUNCED_FIELDS.some(field => voyage[field] !== input[field]);
