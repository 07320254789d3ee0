// PENDING
import type { ReactElement } from 'react';
import { Text } from '@/components/ui/text';
/** The whole text, selectable, with links and @handles. */
export function LinkedText({ text, testID }: { text: string; testID?: string }): ReactElement {
  return <Text testID={testID}>{text}</Text>;
}
