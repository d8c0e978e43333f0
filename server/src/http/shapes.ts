import type { CalendarDate, Instant, Money, Page, RefusalBody } from '@timecard/domain';

declare const exactly: unique symbol;

/**
 * The JSON Schema of an answer. The compiler holds it to its type, and a route's handler to it.
 * It only describes: nothing is checked or dropped while serving.
 */
export interface Shape<Value> {
  [keyword: string]: unknown;
  [exactly]?: (value: Value) => Value;
}

export type Fields<Value> = { [Name in keyof Value]-?: Shape<Value[Name]> };

export const TEXT: Shape<string> = { type: 'string' };
export const ID: Shape<string> = { type: 'string', format: 'uuid' };
export const DATE: Shape<CalendarDate> = { type: 'string', format: 'date' };
export const INSTANT: Shape<Instant> = { type: 'string', format: 'date-time' };
export const MONEY: Shape<Money> = { type: 'string', pattern: '^-?\\d+\\.\\d\\d$' };
export const BYTES: Shape<Buffer> = { type: 'string', format: 'binary' };
export const NUMBER: Shape<number> = { type: 'number' };
export const INTEGER: Shape<number> = { type: 'integer' };
export const BOOLEAN: Shape<boolean> = { type: 'boolean' };

export const oneOf = <const Value extends string>(values: readonly Value[]): Shape<Value> => ({
  type: 'string',
  enum: values,
});

export const orNull = <Value>(shape: Shape<Value>): Shape<Value | null> => ({
  anyOf: [shape, { type: 'null' }],
});

export const optional = <Value>(shape: Shape<Value>): Shape<Value | undefined> => ({
  ...(shape as object),
  optional: true,
});

export const noted = <Value>(shape: Shape<Value>, description: string): Shape<Value> => ({
  ...shape,
  description,
});

export const listOf = <Item>(items: Shape<Item>): Shape<Item[]> => ({ type: 'array', items });

export function objectOf<Value>(fields: Fields<Value>): Shape<Value> {
  const entries = Object.entries<Record<string, unknown>>(fields);
  return {
    type: 'object',
    properties: Object.fromEntries(entries.map(([name, { optional, ...shape }]) => [name, shape])),
    required: entries.filter(([, shape]) => !shape.optional).map(([name]) => name),
  };
}

/** An object that the document lists once, under this name. */
export const record = <Value>(title: string, fields: Fields<Value>): Shape<Value> => ({
  title,
  ...objectOf(fields),
});

export const pageWith = <Item>(item: Shape<Item>): Shape<Page<Item>> =>
  objectOf<Page<Item>>({ items: listOf(item), nextCursor: orNull(TEXT) });

export const REFUSAL_FIELDS: Fields<RefusalBody> = {
  code: TEXT,
  message: noted(TEXT, 'In the language of Accept-Language.'),
  field: optional(noted(TEXT, 'The input field at fault.')),
  refId: optional(noted(TEXT, 'The record that stands in the way.')),
};

/** An answer that is not JSON. */
export const download = (...mediaTypes: string[]): object => ({
  content: Object.fromEntries(mediaTypes.map((type) => [type, { schema: BYTES }])),
});
