import { size } from '@clothing-rental/rules/schemas/fields';
import { SIZES } from '@clothing-rental/rules/sizes';
import { z } from 'zod';
import { queryFlag } from '../middleware/input.js';

function replace(jsonSchema, replacement) {
  for (const keyword of Object.keys(jsonSchema)) delete jsonSchema[keyword];
  Object.assign(jsonSchema, replacement);
}

/**
 * Our schemas tidy a value before they check it, so zod sees only that it is some text.
 * This names the tidy forms, which are what a client should send.
 */
function describeTidyForm({ zodSchema, jsonSchema }) {
  const { type, in: typed, out: checked, defaultValue } = zodSchema.def;
  if (type === 'default') jsonSchema.default = defaultValue;
  if (jsonSchema.format) delete jsonSchema.pattern;
  if (jsonSchema.maximum === Number.MAX_SAFE_INTEGER) replace(jsonSchema, { type: 'integer' });
  if (type !== 'pipe') return;

  if (zodSchema === queryFlag) replace(jsonSchema, { type: 'boolean' });
  if (typed === size.in) {
    const taken = SIZES.filter((candidate) => zodSchema.safeParse(candidate).success);
    replace(jsonSchema, { type: 'string', enum: taken });
  }
  if (checked instanceof z.ZodEnum) jsonSchema.enum = checked.options;
  if (checked instanceof z.ZodEmail) jsonSchema.format = 'email';
}

/** Converts a zod schema, and moves the named records that it holds into `records`. */
export function toJsonSchema(schema, records) {
  const converted = z.toJSONSchema(schema, { io: 'input', override: describeTidyForm });
  const text = JSON.stringify(converted).replaceAll('#/$defs/', '#/components/schemas/');
  const { $schema, $defs, ...jsonSchema } = JSON.parse(text);
  Object.assign(records, $defs);
  return jsonSchema;
}
