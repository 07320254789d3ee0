import type { ReactElement } from 'react';
import { View } from 'react-native';
import { Text } from '@/components/ui/text';
import { LEGAL_PAGE_NAMES, LEGAL_PAGES } from '@/constants/legal';
import { useGo } from '@/hooks/use-go';
import { layout } from '@/styles/primitives';
import { TextLink } from './text-link';

export function LegalLinks(): ReactElement {
  const go = useGo();
  return (
    <View>
      <Text variant="caption" tone="muted" centred>
        By joining you agree to the terms and rules.
      </Text>
      <View style={[layout.wrap, layout.centre]}>
        {LEGAL_PAGE_NAMES.map((page) => (
          <TextLink key={page} label={LEGAL_PAGES[page].title} onPress={() => go.navigate('Legal', { page })} />
        ))}
      </View>
    </View>
  );
}
