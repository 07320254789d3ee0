import type { ReactElement, Ref } from 'react';
import { StyleSheet, Text as NativeText, type TextProps } from 'react-native';
import { colors, typography } from '@/styles/tokens';

export type Tone = keyof typeof tones;

export interface StyledTextProps extends TextProps {
  variant?: keyof typeof typography;
  tone?: Tone;
  centred?: boolean;
  ref?: Ref<NativeText>;
}

export function Text({ variant = 'body', tone = 'text', centred, style, ...props }: StyledTextProps): ReactElement {
  return <NativeText {...props} style={[variants[variant], tones[tone], centred && styles.centred, style]} />;
}

export function SectionTitle(props: Pick<TextProps, 'numberOfLines'> & { children: string }): ReactElement {
  return <Text role="heading" aria-level={2} variant="title" tone="teal" {...props} />;
}

const variants = StyleSheet.create({ ...typography });
const tones = StyleSheet.create({
  text: { color: colors.text },
  muted: { color: colors.muted },
  teal: { color: colors.teal },
  tealDeep: { color: colors.tealDeep },
  danger: { color: colors.danger },
  surface: { color: colors.surface },
  onTealMuted: { color: colors.onTealMuted },
});
const styles = StyleSheet.create({ centred: { textAlign: 'center' } });
