import sql from 'sql-template-tag';
import {BUSINESS_RULES} from '../../businessRules.js';
import {queryRows} from '../../db/query.js';

// The two columns of booking_passengers_name_index; the expressions must equal its own.
const NAME_KEYS = sql`(list_word_prefixes(search_name) || list_prefix_pairs(search_name))`;
const BUCKET_NUMBER = sql`sequence_number / 2000`;

// About two days and one month, at 1,000 bookings a day.
const RECENT_BUCKET_COUNTS = [2, 25];

export function selectIdsByReference(db, bookingReference) {
  return queryRows(
    db,
    sql`SELECT id FROM bookings WHERE booking_reference = ${bookingReference}`,
  );
}

/** Matches the phone of a passenger or of the account holder. */
export function selectIdsByPhone(db, phone, limit) {
  // Every passenger of a booking can have the same phone.
  const passengerLimit = limit * BUSINESS_RULES.maxPassengerCount;
  return queryRows(
    db,
    sql`
      WITH passengers AS (
        SELECT booking_id, sequence_number FROM booking_passengers
        WHERE phone = ${phone} ORDER BY sequence_number DESC LIMIT ${passengerLimit}),
      passenger_matches AS (
        SELECT booking_id FROM passengers
        GROUP BY booking_id ORDER BY max(sequence_number) DESC LIMIT ${limit}),
      account_matches AS (
        SELECT id FROM bookings
        WHERE profile_id = (
          SELECT id FROM profiles WHERE phone = ${phone} AND deletion_requested_at IS NULL)
        ORDER BY created_at DESC LIMIT ${limit})
      SELECT id FROM bookings WHERE id IN (TABLE passenger_matches UNION TABLE account_matches)
      ORDER BY created_at DESC LIMIT ${limit}`,
  );
}

const buildRecentBucketCondition = bucketCount => sql`
  ARRAY[${BUCKET_NUMBER}] && ARRAY(
    SELECT ${BUCKET_NUMBER} - generate_series(0, ${bucketCount - 1})
    FROM (SELECT max(sequence_number) AS sequence_number FROM booking_passengers) AS newest)`;

function selectNameMatches(db, text, bucketCondition, limit) {
  const searchText = sql`normalize_search_text(${text})`;
  // The cast truncates each word to the longest prefix that list_word_prefixes returns.
  const words = sql`string_to_array(${searchText}, ' ')::varchar(20)[]::text[]`;
  // MATERIALIZED stops the planner from scanning the whole table in sequence_number order.
  return queryRows(
    db,
    sql`
      WITH matches AS MATERIALIZED (
        SELECT booking_id, sequence_number FROM booking_passengers
        WHERE ${searchText} <> ''
          AND ${NAME_KEYS} @> (${words} || list_prefix_pairs(${searchText}))
          AND ${bucketCondition})
      SELECT booking_id AS id FROM matches ORDER BY sequence_number DESC LIMIT ${limit}`,
  );
}

/**
 * Matches a passenger when each word of `text` starts a word of the name, in any order.
 * The index is unordered, so a search reads every match in its range. The range therefore grows
 * from the newest buckets to the whole history, until it holds `limit` matches.
 */
export async function selectIdsByName(db, text, limit) {
  for (const bucketCount of RECENT_BUCKET_COUNTS) {
    const bucketCondition = buildRecentBucketCondition(bucketCount);
    const matches = await selectNameMatches(db, text, bucketCondition, limit);
    if (matches.length === limit) {
      return matches;
    }
  }
  return selectNameMatches(db, text, sql`true`, limit);
}
