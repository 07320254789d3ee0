import { EVENT_CATEGORIES } from '@student-social/contract/enums';
import type { CampusEvent } from '@student-social/contract/events';
import { TEXT_LIMITS } from '@student-social/contract/limits';
import type { ReactElement } from 'react';
import { useController, type Control } from 'react-hook-form';
import { View } from 'react-native';
import { CampusField } from '@/components/campuses/campus-field';
import { PhotoField } from '@/components/media/photo-field';
import { DraftFrame } from '@/components/shell/draft-frame';
import { DateTimeInput } from '@/components/ui/date-time-input';
import { FieldFrame } from '@/components/ui/field';
import { FormChoice, FormField } from '@/components/ui/form-field';
import { SectionTitle } from '@/components/ui/text';
import { useEventForm } from '@/hooks/use-event-form';
import type { EventOutput, EventValues } from '@/lib/event-form';
import { choicesOf } from '@/lib/format';
import { joinLocalTime, splitLocalTime, suggestedEnd } from '@/lib/local-time';
import { layout } from '@/styles/primitives';

interface MomentProps {
  label: string;
  value: string;
  error?: string;
  onChange(value: string): void;
}

function MomentField({ label, value, error, onChange }: MomentProps): ReactElement {
  const halves = splitLocalTime(value);
  return (
    <FieldFrame label={label} error={error}>
      <View style={layout.buttons}>
        {(['date', 'time'] as const).map((mode) => (
          <DateTimeInput
            key={mode}
            mode={mode}
            label={`${label} ${mode}`}
            value={halves[mode]}
            invalid={error !== undefined}
            onChange={(half) => onChange(joinLocalTime({ ...halves, [mode]: half }))}
          />
        ))}
      </View>
    </FieldFrame>
  );
}

function ScheduleFields({ control }: { control: Control<EventValues, unknown, EventOutput> }): ReactElement {
  const start = useController({ control, name: 'startsAt', rules: { deps: 'endsAt' } });
  const end = useController({ control, name: 'endsAt' });

  // The end follows the start until it is chosen by hand.
  function changeStart(value: string): void {
    if ([suggestedEnd(start.field.value), ''].includes(end.field.value)) end.field.onChange(suggestedEnd(value));
    start.field.onChange(value);
  }
  return (
    <>
      <MomentField
        label="Start"
        value={start.field.value}
        error={start.fieldState.error?.message}
        onChange={changeStart}
      />
      <MomentField
        label="End"
        value={end.field.value}
        error={end.fieldState.error?.message}
        onChange={end.field.onChange}
      />
    </>
  );
}

export function EventEditor({ editing, onRestart }: { editing?: CampusEvent; onRestart(): void }): ReactElement {
  const { draft, uploads, discard } = useEventForm(editing);
  const { control } = draft.form;
  const campus = useController({ control, name: 'campusId' });

  return (
    <DraftFrame
      draft={draft}
      uploads={uploads}
      submitLabel={editing ? 'Save event' : 'Publish event'}
      onDiscard={() => {
        discard();
        onRestart();
      }}
    >
      <SectionTitle>What is happening?</SectionTitle>
      <FormField control={control} name="title" label="Title" limit={TEXT_LIMITS.eventTitle.max} />
      <FormChoice control={control} name="category" label="Category" options={choicesOf(EVENT_CATEGORIES)} />
      <SectionTitle>When and where</SectionTitle>
      <ScheduleFields control={control} />
      <FormField
        control={control}
        name="venue"
        label="Venue"
        placeholder="A building and room, or an address"
        limit={TEXT_LIMITS.eventVenue.max}
      />
      <CampusField
        value={campus.field.value}
        onChange={campus.field.onChange}
        error={campus.fieldState.error?.message}
      />
      <SectionTitle>Details</SectionTitle>
      <FormField
        control={control}
        name="description"
        label="Description"
        multiline
        placeholder="Who it is for, and what to bring"
        limit={TEXT_LIMITS.eventDescription.max}
      />
      <PhotoField
        control={control}
        name="cover"
        label="Cover image"
        addLabel="Add a cover"
        hint="Optional. A wide picture fits best"
        max={1}
        uploads={uploads}
      />
      <FormField
        control={control}
        name="capacity"
        label="Capacity"
        inputMode="numeric"
        hint="Leave it empty if everyone fits"
      />
    </DraftFrame>
  );
}
