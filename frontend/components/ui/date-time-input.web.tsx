import type { CSSProperties, ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import type { DateTimeInputProps } from '@/lib/local-time';
import { colors, sizes, typography } from '@/styles/tokens';
import { fieldStyles } from './field';

/** Without it, Chromium takes six digits for the year. */
const LAST_DAY = '9999-12-31';

/** The browser's own date or time input. */
export function DateTimeInput({ mode, label, value, onChange, invalid }: DateTimeInputProps): ReactElement {
  return (
    <View style={[fieldStyles.box, styles.box, invalid && fieldStyles.invalid]}>
      <input
        type={mode}
        aria-label={label}
        aria-invalid={invalid}
        max={mode === 'date' ? LAST_DAY : undefined}
        value={value}
        onChange={(event) => onChange(event.target.value)}
        style={input}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  box: { flexGrow: 1, maxWidth: '100%', paddingVertical: 0, justifyContent: 'center' },
});

const input: CSSProperties = {
  minHeight: sizes.target,
  maxWidth: '100%',
  padding: 0,
  border: 0,
  background: colors.clear,
  color: colors.text,
  outlineColor: colors.teal,
  fontFamily: 'system-ui, sans-serif',
  fontSize: typography.body.fontSize,
};
