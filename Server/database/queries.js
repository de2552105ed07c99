const statementNames = new Map();

// Naming a statement makes each connection parse and plan it once.
function statementName(text) {
  if (!statementNames.has(text)) statementNames.set(text, `s${statementNames.size}`);
  return statementNames.get(text);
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
    const result = await run({ name: statementName(text), text, values, rowMode: 'array' });
    const fields = result.fields.map((field) => camelCase(field.name));
    return result.rows.map((cells) => {
      const row = {};
      fields.forEach((field, index) => {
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
