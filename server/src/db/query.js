const propertyNames = new Map();

function getPropertyName(columnName) {
  if (!propertyNames.has(columnName)) {
    const propertyName = columnName.replace(/_(.)/g, (_, letter) =>
      letter.toUpperCase(),
    );
    propertyNames.set(columnName, propertyName);
  }
  return propertyNames.get(columnName);
}

/** Renames a row's snake_case columns to camelCase properties. */
export function camelizeRow(row) {
  const result = {};
  for (const columnName in row) {
    result[getPropertyName(columnName)] = row[columnName];
  }
  return result;
}

/**
 * Runs a statement and returns its rows with camelCase properties.
 * @param {import('pg').Pool | import('pg').ClientBase} db
 * @param {{text: string, values: unknown[], name?: string}} statement Built with the `sql` tag.
 */
export async function queryRows(db, {text, values, name}) {
  const {rows} = await db.query({text, values, name});
  return rows.map(camelizeRow);
}

/** Like `queryRows`, but returns the first row or null. */
export async function queryRow(db, statement) {
  const [row = null] = await queryRows(db, statement);
  return row;
}

/** Names a frequent statement, so that each connection parses it once. Its text must not vary. */
export function prepareStatement(name, {text, values}) {
  return {name, text, values};
}
