import { RESPONSE_KINDS, type ResponseKind } from '@student-social/contract/enums';
import { CLOSED_EVENT, type CampusEvent } from '@student-social/contract/events';
import { useState, type ReactElement } from 'react';
import { View } from 'react-native';
import { FootBar } from '@/components/shell/screen';
import { Button } from '@/components/ui/button';
import { Text } from '@/components/ui/text';
import { useEventChanges } from '@/hooks/use-event-changes';
import { isFull, statusNow } from '@/lib/event-facts';
import { labelOf } from '@/lib/format';
import { layout } from '@/styles/primitives';

const ICONS = {
  interested: { on: 'star', off: 'star-outline' },
  going: { on: 'checkmark-circle', off: 'checkmark-circle-outline' },
} as const;

/** Interested and Going, or why the event takes no answers. Pressing one's own answer takes it back. */
export function AnswerBar({ event }: { event: CampusEvent }): ReactElement {
  const { answer } = useEventChanges();
  const [sending, setSending] = useState<ResponseKind | null>(null);
  const status = statusNow(event);
  const noSeat = isFull(event) && event.myResponse !== 'going';

  async function press(kind: ResponseKind): Promise<void> {
    if (sending) return;
    setSending(kind);
    await answer(event.id, kind === event.myResponse ? null : kind);
    setSending(null);
  }

  if (status !== 'scheduled')
    return (
      <FootBar>
        <Text tone="muted" centred>
          {CLOSED_EVENT[status]}
        </Text>
      </FootBar>
    );
  return (
    <FootBar>
      {noSeat && (
        <Text variant="caption" tone="muted" centred>
          Every seat is taken for now
        </Text>
      )}
      <View style={layout.buttons}>
        {RESPONSE_KINDS.map((kind) => {
          const selected = kind === event.myResponse;
          return (
            <Button
              key={kind}
              kind={selected ? 'primary' : 'outline'}
              icon={ICONS[kind][selected ? 'on' : 'off']}
              label={labelOf(kind)}
              aria-pressed={selected}
              accessibilityState={{ selected }}
              disabled={kind === 'going' && noSeat}
              busy={kind === sending}
              onPress={() => void press(kind)}
              style={layout.grow}
            />
          );
        })}
      </View>
    </FootBar>
  );
}
