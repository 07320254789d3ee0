import type { ReactElement } from 'react';
import { useController, type Control, type FieldValues, type Path } from 'react-hook-form';
import { View } from 'react-native';
import { Button } from '@/components/ui/button';
import { FieldFrame } from '@/components/ui/field';
import type { Attachments } from '@/hooks/use-attachments';
import { useOnline } from '@/hooks/use-online';
import { MEDIA_NEEDS_CONNECTION, type Attachment } from '@/lib/attachment';
import { layout } from '@/styles/primitives';
import { AttachmentStrip } from './attachment-strip';

interface Props<Values extends FieldValues, Output> {
  control: Control<Values, unknown, Output>;
  name: Path<Values>;
  label: string;
  addLabel: string;
  hint: string;
  max: number;
  uploads: Attachments;
}

/** A form's photos, with a button to add more while there is room. */
export function PhotoField<Values extends FieldValues, Output>({
  control,
  name,
  label,
  addLabel,
  hint,
  max,
  uploads,
}: Props<Values, Output>): ReactElement {
  const {
    field: { value, onChange },
    fieldState,
  } = useController({ control, name });
  const online = useOnline();
  const photos = value as Attachment[];

  async function add(): Promise<void> {
    const picked = await uploads.pick({ max: max - photos.length });
    if (picked.length > 0) onChange([...photos, ...picked]);
  }

  function remove(photo: Attachment): void {
    onChange(photos.filter(({ key }) => key !== photo.key));
    uploads.discard([photo]);
  }

  return (
    <FieldFrame label={label} hint={online ? hint : MEDIA_NEEDS_CONNECTION} error={fieldState.error?.message}>
      <View style={layout.stack}>
        <AttachmentStrip attachments={photos} onRemove={remove} />
        {photos.length < max && (
          <Button kind="outline" icon="camera-outline" label={addLabel} disabled={!online} onPress={add} />
        )}
      </View>
    </FieldFrame>
  );
}
