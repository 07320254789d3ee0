import type { Decision } from '@student-social/contract/safety';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { Button } from '@/components/ui/button';
import { Text } from '@/components/ui/text';
import { undoDecision } from '@/hooks/use-moderation';
import { clockTime, shortDate } from '@/lib/format';
import { layout } from '@/styles/primitives';
import { nameOf } from './case-card';

function summaryOf({ action, targetType, author }: Decision): string {
  if (action === 'suspend') return `Suspended ${nameOf(author)}`;
  const target = `the ${targetType === 'user' ? 'profile of' : `${targetType} by`} ${nameOf(author)}`;
  return action === 'hide' ? `Hid ${target}` : `Dismissed a report on ${target}`;
}

export function DecisionCard({ item }: { item: Decision }): ReactElement {
  return (
    <View style={[layout.card, layout.stack]}>
      <Text variant="strong">{summaryOf(item)}</Text>
      {item.text !== '' && <Text numberOfLines={2}>{item.text}</Text>}
      <Text variant="caption" tone="muted">
        By {nameOf(item.moderator)}, {shortDate(item.createdAt)} at {clockTime(item.createdAt)}
        {item.undoneAt &&
          `\nUndone by ${nameOf(item.undoneBy)}, ${shortDate(item.undoneAt)} at ${clockTime(item.undoneAt)}`}
      </Text>
      {item.action !== 'dismiss' && !item.undoneAt && (
        <Button kind="outline" icon="arrow-undo-outline" label="Undo" onPress={() => void undoDecision(item)} />
      )}
    </View>
  );
}
