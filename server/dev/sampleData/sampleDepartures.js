import sql from 'sql-template-tag';
import {queryRow} from '../../src/db/query.js';
import {
  addDays,
  addTime,
  countDays,
  getWibDate,
} from '../../src/lib/wibTime.js';
import {createSchedule} from '../../src/modules/departures/scheduleService.js';

const MIN_DAYS_AHEAD = 60;
const EVERY_DAY = [1, 2, 3, 4, 5, 6, 7];

const SERVICES = [
  {
    mode: 'ferry',
    carrier: 'Pelayaran Bahari',
    vesselOrFlightNo: 'Bahari Lestari',
    mainlandTerminal: 'gresik',
    durationMinutes: 210,
    classes: [
      {class: 'executive', fareIdr: 150_000, capacity: 260},
      {class: 'vip', fareIdr: 210_000, capacity: 40},
    ],
    legs: [
      {direction: 'to_island', time: '09:00', weekdays: EVERY_DAY},
      {direction: 'to_mainland', time: '13:30', weekdays: EVERY_DAY},
    ],
  },
  {
    mode: 'ferry',
    carrier: 'Samudra Lintas Nusa',
    vesselOrFlightNo: 'Nusa Samudra',
    mainlandTerminal: 'paciran',
    durationMinutes: 540,
    classes: [
      {class: 'economy', fareIdr: 76_000, capacity: 170},
      {class: 'vip', fareIdr: 125_000, capacity: 30},
    ],
    legs: [
      {direction: 'to_island', time: '21:00', weekdays: [1, 3, 6]},
      {direction: 'to_mainland', time: '21:00', weekdays: [2, 4, 7]},
    ],
  },
  {
    mode: 'flight',
    carrier: 'Camar Air',
    vesselOrFlightNo: 'CM 210',
    mainlandTerminal: 'surabaya',
    durationMinutes: 52,
    classes: [{class: 'economy', fareIdr: 375_000, capacity: 12}],
    legs: [
      {direction: 'to_island', time: '07:00', weekdays: [2, 4, 6]},
      {
        direction: 'to_mainland',
        time: '08:20',
        weekdays: [2, 4, 6],
        vesselOrFlightNo: 'CM 211',
      },
    ],
  },
  {
    mode: 'flight',
    carrier: 'Camar Air',
    vesselOrFlightNo: 'CM 320',
    mainlandTerminal: 'sumenep',
    durationMinutes: 52,
    classes: [{class: 'economy', fareIdr: 275_000, capacity: 12}],
    legs: [
      {direction: 'to_island', time: '10:30', weekdays: [1, 4]},
      {
        direction: 'to_mainland',
        time: '11:50',
        weekdays: [1, 4],
        vesselOrFlightNo: 'CM 321',
      },
    ],
  },
];

function buildSchedule(
  {time, weekdays, durationMinutes, ...voyage},
  {firstDate, untilDate, now},
) {
  const firstTime = new Date(`${firstDate}T${time}:00+07:00`);
  const departAt =
    firstTime > addTime(now, 1, 'minute')
      ? firstTime
      : addTime(firstTime, 1, 'day');
  return {
    ...voyage,
    departAt,
    arriveAt: addTime(departAt, durationMinutes, 'minutes'),
    recurrence: {weekdays, untilDate},
  };
}

/** Keeps the sample timetable at least 60 days ahead. Dates that it filled earlier are left alone. */
export async function insertSampleDepartures(context) {
  const now = context.clock.getCurrentTime();
  const today = getWibDate(now);
  const {lastDepartAt} = await queryRow(
    context.db,
    sql`
      SELECT max(depart_at) AS last_depart_at FROM departures
      WHERE vessel_or_flight_no = ${SERVICES[0].vesselOrFlightNo} AND depart_at > ${now}`,
  );
  const firstDate = lastDepartAt ? addDays(getWibDate(lastDepartAt), 1) : today;
  if (countDays(today, firstDate) > MIN_DAYS_AHEAD + 1) {
    return;
  }
  // One more week, so that the range holds every weekday.
  const range = {firstDate, untilDate: addDays(today, MIN_DAYS_AHEAD + 7), now};
  for (const {legs, ...service} of SERVICES) {
    for (const leg of legs) {
      await createSchedule(context, buildSchedule({...service, ...leg}, range));
    }
  }
}
