const statements = new Map();

// Naming a statement makes each connection parse and plan it once.
function statementFor(text) {
  if (!statements.has(text)) statements.set(text, { name: `s${statements.size}`, fields: null });
  return statements.get(text);
}

function camelCase(column) {
  return column.replace(/_([a-z])/g, (_match, letter) => letter.toUpperCase());
}

export function columnName(field) {
  return field.replace(/[A-Z]/g, (letter) => `_${letter.toLowerCase()}`);
}

/** SQL for a time as text, just as a `Date` in a reply is written. */
export function isoTime(column) {
  return `to_char(${column} at time zone 'UTC', 'YYYY-MM-DD"T"HH24:MI:SS.MS"Z"')`;
}

/** A pattern for `like` that matches any text holding `part`. */
export function containing(part) {
  return `%${part.replace(/[\\%_]/g, '\\$&')}%`;
}

/** Ways to query, over a function that runs a `pg` query. Columns come back in camelCase. */
export function queriesOn(run) {
  async function rowsOf(statement, text, values = []) {
    const result = await run({ name: statement.name, text, values, rowMode: 'array' });
    statement.fields ??= result.fields.map((field) => camelCase(field.name));
    return result.rows.map((cells) => {
      const row = {};
      statement.fields.forEach((field, index) => {
        row[field] = cells[index];
      });
      return row;
    });
  }

  const rows = (text, values) => rowsOf(statementFor(text), text, values);
  return {
    rows,
    one: async (text, values) => (await rows(text, values))[0] ?? null,
    /** As `rows`, but planned for these values: a rare word and a common one need different plans. */
    search: (text, values) => rowsOf({}, text, values),
  };
}
