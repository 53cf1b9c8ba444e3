import {
  formatDate,
  formatDateTime,
  getTranslator,
} from '../../localization/translator.js';

function describeTrip(t, {type, trip, language}) {
  if (type === 'tour') {
    return language === 'id'
      ? trip.titleId || trip.titleEn
      : trip.titleEn || trip.titleId;
  }
  if (type === 'shuttle') {
    return t('trip.shuttle', {zone: trip.zone});
  }
  return t(`trip.${trip.direction}`, {
    mode: t(`products.${type}`),
    terminal: t(`terminals.${trip.mainlandTerminal}`),
  });
}

// Selects a `body_<variant>` text where the kind has one.
function getVariant(kind, subject, {note, waveMaxM, amountIdr}) {
  const variants = {
    voyage_delayed: subject.trip?.isDepartureTimeUnknown && 'timeUnknown',
    voyage_cancelled:
      (subject.isPaid && 'paid') || (subject.isUnderReview && 'underReview'),
    booking_cancelled: !note && 'reversed',
    payment_reversed: amountIdr === 0 && 'amountUnknown',
    trip_reminder: waveMaxM && 'waveWarning',
  };
  return variants[kind] || undefined;
}

/**
 * Composes a notification about a booking, in the recipient's language.
 * @param {string} kind A Notification kind.
 * @param {object} subject A row of `selectMessageSubjects`.
 * @param {{note?: string, amountIdr?: number, waveMaxM?: number}} details
 * @returns {{title: string, body: string}}
 */
export function composeMessage(kind, subject, details) {
  const {language, type, trip, startAt} = subject;
  const t = getTranslator(language);
  const values = {
    amountIdr: subject.totalIdr,
    ...details,
    context: getVariant(kind, subject, details),
    reference: subject.bookingReference,
    trip: describeTrip(t, subject),
    time:
      type === 'tour'
        ? formatDate(startAt, language)
        : formatDateTime(startAt, language),
    arrival: trip.arriveAt && formatDateTime(trip.arriveAt, language),
    reason: t(`statusReasons.${trip.statusReason ?? 'other'}`),
  };
  return {
    title: t(`notifications.${kind}.title`),
    body: t(`notifications.${kind}.body`, values),
  };
}
