import { countCharacters, formatCount } from '@student-social/contract/text';
import type { ReactElement, ReactNode, Ref } from 'react';
import { StyleSheet, TextInput, View, type TextInputProps } from 'react-native';
import { layout } from '@/styles/primitives';
import { borders, colors, radii, sizes, space, typography } from '@/styles/tokens';
import { Icon } from './icon';
import { IconButton } from './icon-button';
import { Text } from './text';

const COUNT_FROM = 0.8;

export function ErrorText({ message }: { message: string | undefined }): ReactElement | null {
  if (!message) return null;
  return (
    <Text role="alert" variant="label" tone="danger">
      {message}
    </Text>
  );
}

/** Appears as the text nears its limit. */
export function CharacterCount({ text, limit }: { text: string; limit: number }): ReactElement | null {
  const count = text.length < limit * COUNT_FROM ? 0 : countCharacters(text);
  if (count < limit * COUNT_FROM) return null;
  return (
    <Text variant="caption" tone={count > limit ? 'danger' : 'muted'} style={styles.count}>
      {formatCount(count)} / {formatCount(limit)}
    </Text>
  );
}

interface FrameProps {
  label: string;
  error?: string;
  hint?: string;
  children: ReactNode;
}

/** A label above any control, and its error or hint below. */
export function FieldFrame({ label, error, hint, children }: FrameProps): ReactElement {
  return (
    <View style={styles.frame}>
      <Text variant="label" tone="teal">
        {label}
      </Text>
      {children}
      <ErrorText message={error} />
      {!error && hint !== undefined && (
        <Text variant="caption" tone="muted">
          {hint}
        </Text>
      )}
    </View>
  );
}

export interface InputProps extends TextInputProps {
  label: string;
  invalid?: boolean;
  ref?: Ref<TextInput>;
}

/** The bare input, named for screen readers by `label`. */
export function Input({ label, invalid, style, ...props }: InputProps): ReactElement {
  return (
    <TextInput
      aria-label={label}
      aria-invalid={invalid}
      placeholderTextColor={colors.muted}
      {...props}
      style={[fieldStyles.box, styles.text, invalid && fieldStyles.invalid, style]}
    />
  );
}

export interface FieldProps extends InputProps, Omit<FrameProps, 'children'> {
  /** In characters. Typing past it is allowed, and shown. */
  limit?: number;
  /** A button inside the field's right end. */
  trailing?: ReactNode;
}

export function Field({ label, error, hint, limit, trailing, style, ...props }: FieldProps): ReactElement {
  return (
    <FieldFrame label={label} error={error} hint={hint}>
      <View>
        <Input
          label={label}
          invalid={Boolean(error)}
          {...props}
          style={[props.multiline && styles.tall, Boolean(trailing) && styles.beforeTrailing, style]}
        />
        {trailing && <View style={styles.trailing}>{trailing}</View>}
      </View>
      {limit !== undefined && <CharacterCount text={props.value ?? ''} limit={limit} />}
    </FieldFrame>
  );
}

export function SearchBox({ label, value, onChangeText, ...props }: InputProps): ReactElement {
  return (
    <View>
      <Input
        label={label}
        placeholder={label}
        enterKeyHint="search"
        autoCapitalize="none"
        autoCorrect={false}
        {...props}
        value={value}
        onChangeText={onChangeText}
        style={[styles.search, Boolean(value) && styles.beforeTrailing]}
      />
      <View style={[styles.leading, layout.centre]}>
        <Icon name="search" color="muted" />
      </View>
      {Boolean(value) && (
        <IconButton
          icon="close-circle"
          color="muted"
          label="Clear search"
          onPress={() => onChangeText?.('')}
          style={styles.trailing}
        />
      )}
    </View>
  );
}

/** For controls that look like an input but open a picker. */
export const fieldStyles = StyleSheet.create({
  box: {
    minHeight: sizes.target + space.xs,
    paddingHorizontal: space.md,
    paddingVertical: space.sm,
    borderRadius: radii.field,
    borderWidth: borders.strong,
    borderColor: colors.fieldBorder,
    backgroundColor: colors.surface,
  },
  invalid: { borderColor: colors.danger, outlineColor: colors.danger },
});

const styles = StyleSheet.create({
  frame: { gap: space.xs },
  text: { fontSize: typography.body.fontSize, color: colors.text, outlineColor: colors.teal },
  tall: { minHeight: 112, paddingVertical: space.md, textAlignVertical: 'top' },
  count: { alignSelf: 'flex-end' },
  search: { paddingLeft: sizes.target, borderRadius: radii.full },
  leading: { position: 'absolute', top: 0, bottom: 0, left: space.xxs, width: sizes.target, pointerEvents: 'none' },
  trailing: { position: 'absolute', top: 0, bottom: 0, right: space.xxs, justifyContent: 'center' },
  beforeTrailing: { paddingRight: sizes.target },
});
