/** What a student gets in place of content that a moderator hid. */
export interface Removed {
  id: string;
  status: 'hidden';
  removed: true;
}

export function isRemoved(record: object): record is Removed {
  return 'removed' in record;
}
