import { REPORT_REASONS } from '@student-social/contract/enums';
import { TEXT_LIMITS } from '@student-social/contract/limits';
import type { Report } from '@student-social/contract/safety';
import { useState, type ReactElement } from 'react';
import { ScrollView, View } from 'react-native';
import { OverlayBoundary } from '@/components/shell/crash-boundary';
import { Button } from '@/components/ui/button';
import { Chip } from '@/components/ui/chip';
import { ErrorText, Field, FieldFrame } from '@/components/ui/field';
import { Sheet } from '@/components/ui/sheet';
import { Text } from '@/components/ui/text';
import { useSendReport } from '@/hooks/use-safety';
import { failedWith, messageOf } from '@/lib/api-error';
import { labelOf } from '@/lib/format';
import { showToast } from '@/stores/overlays';
import { useReportTargetStore, type Reported } from '@/stores/report-target';
import { layout } from '@/styles/primitives';

function close(): void {
  useReportTargetStore.setState({ target: null });
}

function ReportForm({ target }: { target: Reported }): ReactElement {
  const [reason, setReason] = useState<Report['reason']>();
  const [reasonMissing, setReasonMissing] = useState(false);
  const [note, setNote] = useState('');
  const [asking, setAsking] = useState(false);
  const { mutate, error, isPending } = useSendReport();
  const noteError = failedWith(error, 'invalid') ? error.fields.note : undefined;

  function send(): void {
    if (!reason) return setReasonMissing(true);
    function onSuccess(): void {
      close();
      showToast('Thanks. A moderator will look at it');
    }
    mutate({ ...target, reason, note }, { onSuccess });
  }

  // Asked in the sheet itself, because iOS cannot open a dialog while a sheet is leaving.
  if (asking) {
    return (
      <Sheet visible title="Discard this report?" onClose={() => setAsking(false)}>
        <ScrollView contentContainerStyle={layout.stack}>
          <Text>{"Your note won't be sent."}</Text>
          <Button label="Discard" onPress={close} />
          <Button kind="outline" label="Keep writing" onPress={() => setAsking(false)} />
        </ScrollView>
      </Sheet>
    );
  }

  return (
    <Sheet
      visible
      title={`Report this ${target.targetType === 'user' ? 'student' : target.targetType}`}
      onClose={() => (note.trim() === '' ? close() : setAsking(true))}
    >
      <ScrollView keyboardShouldPersistTaps="handled" contentContainerStyle={layout.stack}>
        <Text tone="muted">Moderators get a copy of it. The other student is not told who reported.</Text>
        <FieldFrame label="Reason" error={reasonMissing && !reason ? 'Choose a reason' : undefined}>
          <View role="radiogroup" aria-label="Reason" style={layout.wrap}>
            {REPORT_REASONS.map((value) => (
              <Chip
                key={value}
                role="radio"
                label={labelOf(value)}
                selected={value === reason}
                onPress={() => setReason(value)}
              />
            ))}
          </View>
        </FieldFrame>
        <Field
          label="Note (optional)"
          multiline
          value={note}
          onChangeText={setNote}
          limit={TEXT_LIMITS.reportNote.max}
          error={noteError}
        />
        <ErrorText message={error && !noteError ? messageOf(error) : undefined} />
        <Button label="Send report" busy={isPending} onPress={send} />
      </ScrollView>
    </Sheet>
  );
}

/** Draws `reportAction`. */
export function ReportSheet(): ReactElement | null {
  const target = useReportTargetStore((state) => state.target);
  return (
    target && (
      <OverlayBoundary onClose={close}>
        <ReportForm key={target.targetId} target={target} />
      </OverlayBoundary>
    )
  );
}
