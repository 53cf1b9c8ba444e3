import {nanoid} from '@reduxjs/toolkit';
import {useRef, useState} from 'react';
import {Vibration} from 'react-native';
import {useCheckInTicketMutation} from '../Services/Api/checkInApi';
import {parseCheckInReply} from '../Services/checkIn';

// The API's limit. A longer QR code is not a ticket, and its prefix gives `ticket_not_found`.
const MAX_CODE_LENGTH = 200;
const ACCEPTED_VIBRATION_MS = 100;
const REFUSED_VIBRATION_PATTERN_MS = [0, 250, 150, 250];

/**
 * Submits ticket codes, and vibrates once for an accepted ticket, otherwise twice.
 * @param {string} [voyageId] Refuses the tickets of any other trip.
 */
export function useCheckIn(voyageId) {
  const [checkInTicket, {originalArgs}] = useCheckInTicketMutation();
  const [isChecking, setIsChecking] = useState(false);
  const [outcome, setOutcome] = useState(null);
  const [checkedInPax, setCheckedInPax] = useState(0);
  // The server may have recorded a scan whose reply was lost. Its code keeps its scanId until a
  // result arrives, so that sending it again is not reported as a second use of the ticket.
  const unansweredScanIds = useRef(new Map());

  /** @returns {Promise<import('../Services/checkIn').CheckInOutcome>} */
  async function submitCode(text) {
    const code = text.slice(0, MAX_CODE_LENGTH);
    const scanId = unansweredScanIds.current.get(code) ?? nanoid();
    unansweredScanIds.current.set(code, scanId);
    setIsChecking(true);
    const reply = parseCheckInReply(
      await checkInTicket({code, scanId, voyageId}),
    );
    if (reply.result) {
      unansweredScanIds.current.delete(code);
    }
    if (reply.result === 'checked_in') {
      setCheckedInPax(pax => pax + reply.ticket.booking.pax);
      Vibration.vibrate(ACCEPTED_VIBRATION_MS);
    } else {
      Vibration.vibrate(REFUSED_VIBRATION_PATTERN_MS);
    }
    setOutcome(reply);
    setIsChecking(false);
    return reply;
  }

  return {
    outcome,
    isChecking,
    checkedInPax,
    submitCode,
    retryScan: () => submitCode(originalArgs.code),
  };
}
