import type { QueueItem } from './item';

/**
 * A correction together with the stuck changes that it replaces. It names no other field,
 * so it can't undo what another phone has done to the record since.
 */
export function mergedEdit<Edit extends object>(stuck: readonly QueueItem[], edit: Edit): Edit {
  const fields = [...stuck.map(({ input }) => input ?? {}), edit].flatMap(Object.entries);
  return Object.fromEntries(fields.filter(([, value]) => value !== undefined)) as Edit;
}
