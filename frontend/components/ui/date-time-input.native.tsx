import DateTimePicker, { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import { useState, type ReactElement } from 'react';
import { Keyboard, Platform, StyleSheet } from 'react-native';
import { weekdayDate } from '@/lib/format';
import { joinLocalTime, noonOf, splitLocalTime, toLocalTime, type DateTimeInputProps } from '@/lib/local-time';
import { layout } from '@/styles/primitives';
import { colors } from '@/styles/tokens';
import { Button } from './button';
import { fieldStyles } from './field';
import { Icon } from './icon';
import { Sheet } from './sheet';
import { Tap } from './tap';
import { Text } from './text';

/** Where the picker opens: on the value, or else on the next whole hour. */
function startingPoint({ mode, value }: Pick<DateTimeInputProps, 'mode' | 'value'>): Date {
  const soon = new Date();
  soon.setHours(soon.getHours() + 1, 0, 0, 0);
  if (!value) return soon;
  return mode === 'date'
    ? noonOf(value)
    : new Date(joinLocalTime({ ...splitLocalTime(toLocalTime(soon)), time: value }));
}

/** A field that opens the phone's own picker: a dialog on Android, and in a sheet on iOS, which has no dialog. */
export function DateTimeInput({ mode, label, value, onChange, invalid }: DateTimeInputProps): ReactElement {
  const [inSheet, setInSheet] = useState<Date | null>(null);
  const shown = value && (mode === 'date' ? weekdayDate(noonOf(value)) : value);

  function choose(moment: Date): void {
    setInSheet(null);
    onChange(splitLocalTime(toLocalTime(moment))[mode]);
  }

  function open(): void {
    Keyboard.dismiss();
    const start = startingPoint({ mode, value });
    if (Platform.OS === 'ios') setInSheet(start);
    else
      DateTimePickerAndroid.open({
        mode,
        value: start,
        is24Hour: true,
        onValueChange: (_event, moment) => choose(moment),
      });
  }

  return (
    <>
      <Tap
        aria-label={label}
        aria-valuetext={shown || 'Not chosen'}
        onPress={open}
        style={[fieldStyles.box, layout.row, styles.field, invalid && fieldStyles.invalid]}
      >
        <Text tone={shown ? 'text' : 'muted'} style={layout.shrink}>
          {shown || `Choose a ${mode}`}
        </Text>
        <Icon name={mode === 'date' ? 'calendar-outline' : 'time-outline'} />
      </Tap>
      {inSheet && (
        <Sheet title={label} visible onClose={() => setInSheet(null)}>
          <DateTimePicker
            testID="ios-picker"
            mode={mode}
            display={mode === 'date' ? 'inline' : 'spinner'}
            value={inSheet}
            onValueChange={(_event, moment) => setInSheet(moment)}
            locale="en-GB"
            themeVariant="light"
            accentColor={colors.teal}
            style={styles.picker}
          />
          <Button label="Done" onPress={() => choose(inSheet)} />
        </Sheet>
      )}
    </>
  );
}

const styles = StyleSheet.create({
  field: { flexGrow: 1, maxWidth: '100%', justifyContent: 'space-between' },
  picker: { alignSelf: 'center' },
});
