import {i18n} from '../Localization/i18n';
import {formatDateTime, formatTime} from './dateTime';
import {joinDetails} from './text';
import {formatRoute, formatTripTime} from './tripText';

/** @typedef {import('./Api/baseApi').Schemas['Voyage']} Voyage */

const ACTIONS_BY_STATUS = {
  scheduled: ['edit', 'copy', 'delay', 'cancel'],
  delayed: ['edit', 'copy', 'delay', 'resume', 'cancel'],
  departed: ['copy', 'delay', 'cancel'],
  cancelled: ['copy'],
};

/**
 * Lists the schedule changes that a voyage's state allows.
 * @param {Voyage} voyage
 */
export function listVoyageActions({status, isDeletable}) {
  const actions = ACTIONS_BY_STATUS[status];
  return isDeletable ? [...actions, 'delete'] : actions;
}

/**
 * Returns the voyage that boards next. One that waits for a new time comes after those that have one.
 * @param {Voyage[]} voyages In order of `departAt`.
 */
export function findNextVoyage(voyages) {
  const pendingVoyages = voyages.filter(({status}) =>
    ['scheduled', 'delayed'].includes(status),
  );
  return (
    pendingVoyages.find(voyage => !voyage.isDepartureTimeUnknown) ??
    pendingVoyages[0]
  );
}

/** `09:00 Gresik to Bawean`, or the route alone while the time is unknown. */
export const formatVoyageTitle = voyage =>
  voyage.isDepartureTimeUnknown
    ? formatRoute(voyage)
    : `${formatTime(voyage.departAt)} ${formatRoute(voyage)}`;

/** `Was Tue 12 Jan · 09:00`, which distinguishes the voyages of one vessel that wait for a new time. */
export const formatFormerTime = ({departAt}) =>
  i18n.t('schedules.formerTime', {time: formatDateTime(departAt)});

/** `Bahari Lestari · Tue 12 Jan · 09:00 WIB` */
export const formatVoyageSubtitle = voyage =>
  joinDetails(
    voyage.vesselOrFlightNo,
    voyage.isDepartureTimeUnknown
      ? formatFormerTime(voyage)
      : formatTripTime({
          type: voyage.mode,
          trip: voyage,
          startAt: voyage.departAt,
        }),
  );

/** `268 of 300 seats sold`, summed over `classes`. */
export function formatSeatsSold(classes) {
  const sumField = field =>
    classes.reduce((sum, seatClass) => sum + seatClass[field], 0);
  return i18n.t('operator.seatsSold', {
    seatsSold: sumField('seatsSold'),
    count: sumField('capacity'),
  });
}

/** `112 of 268 checked in`, or that there are no tickets. */
export const formatCheckedInCount = ({checkedInPax, ticketedPax}) =>
  ticketedPax === 0
    ? i18n.t('operator.noTickets')
    : i18n.t('operator.checkedInCount', {checkedInPax, ticketedPax});
