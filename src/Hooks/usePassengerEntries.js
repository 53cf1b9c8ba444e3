import {useRef, useState} from 'react';
import {useForm} from 'react-hook-form';
import {buildPassengerValues} from '../Services/passengerForm';

/** @typedef {{values: object, isComplete: boolean}} PassengerEntry One passenger's form values. */

const findIncompleteIndex = entries =>
  entries.findIndex(({isComplete}) => !isComplete);

function buildEntries({pax, passengers, contactPhone}) {
  return Array.from({length: pax}, (_, index) => {
    const blankPassenger = {phone: index === 0 ? contactPhone : null};
    return {
      values: {
        ...buildPassengerValues(passengers[index] ?? blankPassenger),
        shouldSave: true,
      },
      isComplete: index < passengers.length,
    };
  });
}

/**
 * Holds the passengers of one booking. `form` edits the entry at `openIndex` (-1 for none), and
 * `entries` changes only when that entry closes, so typing re-renders no other passenger.
 * @param {object} options
 * @param {number} options.pax
 * @param {object[]} options.passengers Valid PassengerInputs that prefill the first entries.
 * @param {string} [options.contactPhone] Prefills the first passenger's phone.
 * @param {(entries: PassengerEntry[]) => void} options.onComplete
 */
export function usePassengerEntries({onComplete, ...options}) {
  const [entries, setEntries] = useState(() => buildEntries(options));
  const [openIndex, setOpenIndex] = useState(findIncompleteIndex(entries));
  const form = useForm({
    mode: 'onTouched',
    defaultValues: entries[openIndex]?.values,
  });
  const loadedIndex = useRef(openIndex);

  const readEntries = isComplete =>
    entries.map((entry, index) =>
      index === openIndex ? {values: form.getValues(), isComplete} : entry,
    );

  function switchEntry(nextEntries, nextIndex) {
    // On a second tap before the next render, `form` already holds the values of another entry.
    if (loadedIndex.current === openIndex) {
      loadedIndex.current = nextIndex;
      form.reset(nextEntries[nextIndex]?.values);
      setEntries(nextEntries);
      setOpenIndex(nextIndex);
    }
  }

  /** Opens another entry. The one that closes keeps its text, valid or not. */
  async function openEntry(index) {
    switchEntry(readEntries(await form.trigger()), index);
  }

  /** Validates the open entry, then opens the next incomplete one or calls `onComplete`. */
  const submitEntry = form.handleSubmit(() => {
    const nextEntries = readEntries(true);
    const nextIndex = findIncompleteIndex(nextEntries);
    switchEntry(nextEntries, nextIndex);
    if (nextIndex === -1) {
      onComplete(nextEntries);
    }
  });

  return {form, entries, openIndex, openEntry, submitEntry};
}
