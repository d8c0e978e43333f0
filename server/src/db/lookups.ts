import DataLoader from 'dataloader';
import { sql, type CompiledQuery, type Expression, type SelectQueryBuilder } from 'kysely';

import { isPostgres, type Database } from './database';
import type { Tables } from './tables';

type Key<Name extends string> = Record<Name, string>;

/** A query with named holes, compiled once, which a reader can answer for many keys in one round trip. */
interface Lookup<Name extends string = string, Row = unknown> {
  id: number;
  names: readonly Name[];
  query(db: Database, key: Record<Name, Expression<string>>): SelectQueryBuilder<Tables, never, Row>;
}

/** Gives a lookup's rows for one key. Keys must be storable text. */
export type Read = <Name extends string, Row>(lookup: Lookup<Name, Row>, key: Key<Name>) => Promise<Row[]>;

let lookupCount = 0;

export const lookup = <const Name extends string, Row>(
  names: readonly Name[],
  query: (db: Database, key: Record<Name, Expression<string>>) => { execute(): Promise<Row[]> },
): Lookup<Name, Row> => ({ id: lookupCount++, names, query: query as Lookup<Name, Row>['query'] });

interface Question {
  lookup: Lookup;
  key: Key<string>;
}

/** Stands for a parameter in a compiled query. */
class Hole {
  constructor(readonly name: string) {}
}

const filled = (query: CompiledQuery, values: Key<string>): CompiledQuery => ({
  ...query,
  parameters: query.parameters.map((value) => (value instanceof Hole ? values[value.name] : value)),
});

const queryOf = (db: Database, { names, query }: Lookup, hole: (name: string) => Expression<unknown>) =>
  query(db, Object.fromEntries(names.map((name) => [name, hole(name) as Expression<string>])));

const compiledQueries = new Map<number | string, CompiledQuery>();

function compiled(name: number | string, compile: () => CompiledQuery): CompiledQuery {
  if (!compiledQueries.has(name)) compiledQueries.set(name, compile());
  return compiledQueries.get(name)!;
}

/** SQLite runs in this process, so there is no round trip to save. */
async function answerInTurn(db: Database, questions: readonly Question[]): Promise<unknown[][]> {
  const answers: unknown[][] = [];
  for (const { lookup, key } of questions) {
    const query = compiled(lookup.id, () => queryOf(db, lookup, (name) => sql.val(new Hole(name))).compile());
    answers.push((await db.executeQuery(filled(query, key))).rows);
  }
  return answers;
}

/** A list of rows for each key. As a correlated subquery it keeps to its index, whatever the statistics. */
function answerColumn(db: Database, lookup: Lookup): Expression<unknown> {
  const rows = queryOf(db, lookup, (name) => sql`(wanted.key ->> ${sql.lit(name)})`);
  return sql`array_to_json(array(
    select array_to_json(array(select found from ${rows} found))
    from jsonb_array_elements(${new Hole(`${lookup.id}`)}) wanted(key)
  )) as ${sql.id(`${lookup.id}`)}`;
}

/** One statement for everything, which also makes the answers one snapshot. */
async function answerAtOnce(db: Database, questions: readonly Question[]): Promise<unknown[][]> {
  const lookups = [...new Set(questions.map(({ lookup }) => lookup))].sort((a, b) => a.id - b.id);
  const query = compiled(lookups.map(({ id }) => id).join(), () =>
    sql`select ${sql.join(lookups.map((lookup) => answerColumn(db, lookup)))}`.compile(db),
  );
  const keys: Key<string> = {};
  for (const lookup of lookups) {
    keys[lookup.id] = JSON.stringify(questions.filter((one) => one.lookup === lookup).map(({ key }) => key));
  }
  const [answers] = (await db.executeQuery(filled(query, keys))).rows as Record<number, unknown[][]>[];
  return questions.map(({ lookup }) => answers![lookup.id]!.shift()!);
}

const MAX_QUESTIONS = 400;

/** Answers together all that is asked before `schedule` calls back; by default, within one tick. */
export function readerOf(db: Database, schedule?: (answer: () => void) => void): Read {
  const answer = isPostgres(db) ? answerAtOnce : answerInTurn;
  const loader = new DataLoader<Question, unknown[]>((questions) => answer(db, questions), {
    cache: false,
    maxBatchSize: MAX_QUESTIONS,
    batchScheduleFn: schedule,
  });
  return ((lookup: Lookup, key: Key<string>) => loader.load({ lookup, key })) as Read;
}
