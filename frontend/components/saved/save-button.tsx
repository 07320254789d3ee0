import type { SavedType } from '@student-social/contract/enums';
import type { ReactElement } from 'react';
import { IconButton } from '@/components/ui/icon-button';
import { save, unsave } from '@/hooks/use-saving';

interface Props {
  targetType: SavedType;
  target: { id: string; saved: boolean };
  /** `surface` on the teal header. */
  color?: 'teal' | 'surface';
}

/** The save mark, named "Save" or "Unsave". */
export function SaveButton({ targetType, target: { id, saved }, color }: Props): ReactElement {
  return (
    <IconButton
      icon={saved ? 'bookmark' : 'bookmark-outline'}
      label={saved ? 'Unsave' : 'Save'}
      color={color}
      onPress={() => void (saved ? unsave : save)({ targetType, targetId: id })}
    />
  );
}
