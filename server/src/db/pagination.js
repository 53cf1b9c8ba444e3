import moment from 'moment';
import sql, {raw} from 'sql-template-tag';
import {InvalidRequestError} from '../lib/errors.js';
import {isUuid} from '../lib/text.js';

const encodeCursor = (timestamp, id) =>
  Buffer.from(`${timestamp} ${id}`).toString('base64url');

const isTimestamp = text =>
  text.startsWith('20') &&
  moment.utc(text, moment.ISO_8601).toISOString() === text;

function decodeCursor(cursor) {
  const [timestamp, id] = Buffer.from(cursor, 'base64url')
    .toString()
    .split(' ');
  if (!isTimestamp(timestamp) || !isUuid(id)) {
    throw new InvalidRequestError(
      'invalid_request',
      'cursor is not a nextCursor value',
      {field: 'cursor'},
    );
  }
  return {timestamp, id};
}

/**
 * Builds the end of a keyset query: a condition that follows WHERE or AND, then the order
 * and the limit. It selects one extra row, which tells `buildPage` that another page exists.
 *
 * @param {string} sortColumns A timestamp column and an ID column, such as `created_at, id`.
 *   The timestamp's date column may precede them, so that its index supplies the order.
 * @param {'ASC' | 'DESC'} direction
 * @param {{cursor?: string, limit: number}} page
 */
export function buildPageClause(sortColumns, direction, {cursor, limit}) {
  const columns = sortColumns.split(',');
  const order = raw(columns.map(column => `${column} ${direction}`).join(','));
  if (!cursor) {
    return sql`true ORDER BY ${order} LIMIT ${limit + 1}`;
  }
  const {timestamp, id} = decodeCursor(cursor);
  const operator = raw(direction === 'ASC' ? '>' : '<');
  const cursorColumns = raw(columns.slice(-2).join(','));
  return sql`
    (${cursorColumns}) ${operator} (${timestamp}::timestamptz, ${id}::uuid)
    ORDER BY ${order} LIMIT ${limit + 1}`;
}

/** Turns the rows of a `buildPageClause` query into `{items, nextCursor}`. */
export function buildPage(rows, timestampProperty, {limit}) {
  const items = rows.slice(0, limit);
  const lastItem = items.at(-1);
  const hasNextPage = rows.length > limit;
  return {
    items,
    nextCursor: hasNextPage
      ? encodeCursor(lastItem[timestampProperty], lastItem.id)
      : null,
  };
}
