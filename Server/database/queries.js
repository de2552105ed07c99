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

/** `rows` and `one` over a function that runs a `pg` query. Columns come back in camelCase. */
export function queriesOn(run) {
  async function rows(text, values = []) {
    const statement = statementFor(text);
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

  return {
    rows,
    one: async (text, values) => (await rows(text, values))[0] ?? null,
  };
}
