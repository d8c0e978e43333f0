import { ArraySchema, ObjectSchema, StringSchema, ValidationError, type Schema } from 'yup';

import type { Language, Words } from '../language';
import { Refusal } from '../refusal';

interface Fault {
  field: string;
  words: Words;
}

/** Every fault of the input, judged as it is: yup's casting would read 31 February as 3 March. */
function faultsOf(schema: Schema, input: unknown): Fault[] {
  try {
    schema.validateSync(input, { strict: true, abortEarly: false, disableStackTrace: true });
    return [];
  } catch (error) {
    if (!ValidationError.isError(error)) throw error;
    return error.inner.map(({ path, errors: [message] }) => ({
      field: path ?? '',
      words: typeof message === 'string' ? { en: message, sv: message } : (message as unknown as Words),
    }));
  }
}

/** Drops the fields that the schema does not name, so that none can reach a record unchecked. */
function namedPartOf(schema: unknown, value: unknown): unknown {
  if (schema instanceof ArraySchema && Array.isArray(value)) {
    return value.map((item) => namedPartOf(schema.innerType, item));
  }
  if (typeof value === 'number' && schema instanceof StringSchema && schema.meta()?.takesNumbers)
    return `${value}`;
  const isObject = typeof value === 'object' && value !== null && !Array.isArray(value);
  if (!(schema instanceof ObjectSchema) || !isObject) return value;
  const part: Record<string, unknown> = {};
  for (const [name, field] of Object.entries(schema.fields)) {
    const given = (value as Record<string, unknown>)[name];
    if (given !== undefined) part[name] = namedPartOf(field, given);
  }
  return part;
}

/** The refusal for a value that is malformed whatever is stored. */
export function invalidInput(words: Words, field?: string): Refusal {
  if (!field) return new Refusal('invalid_input', words);
  return new Refusal(
    'invalid_input',
    { en: `${field}: ${words.en}`, sv: `${field}: ${words.sv}` },
    { field },
  );
}

/** Checks input from outside, and throws a refusal that names the first field at fault. */
export function parse<Value>(schema: Schema<Value>, input: unknown): Value {
  const named = namedPartOf(schema, input ?? {});
  const [fault] = faultsOf(schema, named);
  if (fault) throw invalidInput(fault.words, fault.field);
  return named as Value;
}

/** A message for each field at fault, by yup's path, for a form to show beside its fields. */
export function fieldErrors(schema: Schema, values: unknown, language: Language): Record<string, string> {
  const errors: Record<string, string> = {};
  for (const { field, words } of faultsOf(schema, values)) errors[field] ??= words[language];
  return errors;
}
