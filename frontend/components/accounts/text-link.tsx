import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { Tap } from '@/components/ui/tap';
import { Text } from '@/components/ui/text';
import { space } from '@/styles/tokens';

/** A lesser way on, beside a screen's main button. */
export function TextLink({ label, onPress }: { label: string; onPress(): void }): ReactElement {
  return (
    <Tap onPress={onPress} style={styles.link}>
      <Text variant="label" tone="teal" centred style={styles.text}>
        {label}
      </Text>
    </Tap>
  );
}

const styles = StyleSheet.create({
  link: { alignSelf: 'center', maxWidth: '100%', paddingHorizontal: space.xs },
  text: { textDecorationLine: 'underline' },
});
