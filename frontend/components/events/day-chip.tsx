import { calendarDay } from '@student-social/contract/calendar';
import { useState, type ReactElement } from 'react';
import { ScrollView, View } from 'react-native';
import { Button } from '@/components/ui/button';
import { Chip } from '@/components/ui/chip';
import { DateTimeInput } from '@/components/ui/date-time-input';
import { FieldFrame } from '@/components/ui/field';
import { Sheet } from '@/components/ui/sheet';
import { weekdayDate } from '@/lib/format';
import { namibianDay, noonOf } from '@/lib/local-time';
import { layout } from '@/styles/primitives';

interface Props {
  /** Undefined is any date. */
  value: string | undefined;
  onChange(day: string | undefined): void;
}

function DayForm({ value, onChange }: Props): ReactElement {
  const [day, setDay] = useState(value ?? '');
  const [error, setError] = useState<string>();
  const shortcuts = { 'Any date': undefined, Today: namibianDay(), Tomorrow: namibianDay(1) };

  function apply(): void {
    const problem = calendarDay.safeParse(day).error?.issues[0]?.message;
    if (problem) setError(problem);
    else onChange(day);
  }
  return (
    <ScrollView contentContainerStyle={layout.stack}>
      <View style={layout.wrap}>
        {Object.entries(shortcuts).map(([label, shortcut]) => (
          <Chip key={label} label={label} selected={shortcut === value} onPress={() => onChange(shortcut)} />
        ))}
      </View>
      <FieldFrame label="Another day" error={error}>
        <DateTimeInput mode="date" label="Another day" value={day} onChange={setDay} invalid={error !== undefined} />
      </FieldFrame>
      <Button label="Apply" onPress={apply} />
    </ScrollView>
  );
}

/** Names the day that the list is narrowed to, and opens a sheet to choose it. */
export function DayChip({ value, onChange }: Props): ReactElement {
  const [open, setOpen] = useState(false);

  function choose(day: string | undefined): void {
    setOpen(false);
    onChange(day);
  }
  return (
    <>
      <Chip
        icon="calendar-outline"
        label={value ? weekdayDate(noonOf(value)) : 'Date'}
        selected={value !== undefined}
        onPress={() => setOpen(true)}
      />
      <Sheet title="Choose a date" visible={open} onClose={() => setOpen(false)}>
        <DayForm value={value} onChange={choose} />
      </Sheet>
    </>
  );
}
