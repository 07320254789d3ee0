import { Fragment, useState, type ReactElement, type ReactNode } from 'react';
import { useFormState, type FieldValues } from 'react-hook-form';
import { StyleSheet, View } from 'react-native';
import { UploadProgress } from '@/components/media/upload-progress';
import { Button } from '@/components/ui/button';
import { ErrorText } from '@/components/ui/field';
import { Text } from '@/components/ui/text';
import type { Attachments } from '@/hooks/use-attachments';
import type { DraftForm } from '@/hooks/use-draft-form';
import { useFormDraftStore } from '@/stores/form-drafts';
import { askToConfirm, type Question } from '@/stores/overlays';
import { layout } from '@/styles/primitives';
import { colors, radii, space } from '@/styles/tokens';
import { FootBar, ScrollBody } from './screen';

const DISCARD: Question = {
  title: 'Discard this draft?',
  message: 'What you typed here will be lost.',
  confirmLabel: 'Discard',
  danger: true,
};

/** Draws a form once the kept drafts have been read, and afresh after `restart`. */
export function WithDrafts({ children }: { children(restart: () => void): ReactNode }): ReactNode {
  const restored = useFormDraftStore((state) => state.restored);
  const [starts, setStarts] = useState(0);
  return restored && <Fragment key={starts}>{children(() => setStarts(starts + 1))}</Fragment>;
}

interface Props<Values extends FieldValues, Output> {
  draft: DraftForm<Values, Output>;
  uploads: Attachments;
  submitLabel: string;
  onDiscard(): void;
  children: ReactNode;
}

/** The fields of a kept form, over its button. A refused field may be out of sight, so the foot points to it. */
export function DraftFrame<Values extends FieldValues, Output>({
  draft: { form, resumed, submit },
  uploads,
  submitLabel,
  onDiscard,
  children,
}: Props<Values, Output>): ReactElement {
  const { errors, isSubmitting } = useFormState({ control: form.control });
  const { root, ...fields } = errors;
  const refused = Object.keys(fields).length;

  return (
    <>
      <ScrollBody narrow>
        {resumed && (
          <View style={[layout.wrap, styles.notice]}>
            <Text variant="label" tone="teal" style={layout.shrink}>
              We kept your draft
            </Text>
            <Button kind="quiet" label="Discard" onPress={async () => (await askToConfirm(DISCARD)) && onDiscard()} />
          </View>
        )}
        {children}
      </ScrollBody>
      <FootBar narrow>
        <ErrorText
          message={
            root?.message ?? (refused > 0 ? `Check the ${refused === 1 ? 'field' : 'fields'} marked in red` : undefined)
          }
        />
        <UploadProgress uploads={uploads} />
        <Button label={root ? 'Retry' : submitLabel} busy={isSubmitting} onPress={submit} />
      </FootBar>
    </>
  );
}

const styles = StyleSheet.create({
  notice: {
    justifyContent: 'space-between',
    paddingLeft: space.md,
    paddingRight: space.xs,
    borderRadius: radii.md,
    backgroundColor: colors.tag,
  },
});
