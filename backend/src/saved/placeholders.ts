import { isRemoved, type Removed } from '@student-social/contract/removed';

interface Placeholder {
  id: string;
  unavailable: 'hidden' | 'deleted';
}

/** Looks up records that a student holds on to. One that is hidden or gone leaves only its id. */
export function recordFinder<Item extends { id: string }>(
  records: (Item | Removed)[],
): (id: string) => Item | Placeholder {
  const byId = new Map(records.map((record) => [record.id, record]));
  return (id) => {
    const record = byId.get(id);
    if (!record) return { id, unavailable: 'deleted' };
    return isRemoved(record) ? { id, unavailable: 'hidden' } : record;
  };
}
