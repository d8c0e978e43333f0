import { notFound } from '@timecard/domain';

export const page = (items) => ({ items, nextCursor: null });

export function named(records, id) {
  const record = records.find((candidate) => candidate.id === id);
  if (!record) throw notFound();
  return record;
}

export function store(records, record) {
  const index = records.findIndex(({ id }) => id === record.id);
  records[index < 0 ? records.length : index] = record;
  return record;
}
