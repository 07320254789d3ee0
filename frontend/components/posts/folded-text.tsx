// PENDING
import type { ReactElement } from 'react';
import { Text } from '@/components/ui/text';
/** Five lines and "See more", with links and @handles. It must sit on a white ground. `id` is the record's. */
export function FoldedText({
  text,
  testID,
}: {
  id: string;
  text: string;
  testID?: string;
  onPress?(): void;
}): ReactElement {
  return (
    <Text testID={testID} numberOfLines={5}>
      {text}
    </Text>
  );
}
