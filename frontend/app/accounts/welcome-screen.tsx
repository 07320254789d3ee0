import { Image } from 'expo-image';
import type { ReactElement } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import dunes from '@/assets/dunes.png';
import { LegalLinks } from '@/components/accounts/legal-links';
import { BrandMark } from '@/components/shell/brand-mark';
import { Button } from '@/components/ui/button';
import { Icon, type IconName } from '@/components/ui/icon';
import { Text } from '@/components/ui/text';
import { APP_NAME } from '@/constants/app';
import { useGo } from '@/hooks/use-go';
import { layout } from '@/styles/primitives';
import { colors, LARGE_TEXT, sizes, space } from '@/styles/tokens';

const OFFERS: [IconName, string][] = [
  ['people-outline', 'Feed'],
  ['calendar-outline', 'Events'],
  ['pricetags-outline', 'Marketplace'],
  ['chatbubbles-outline', 'Chats'],
];

export function WelcomeView(): ReactElement {
  const go = useGo();
  const { top, bottom } = useSafeAreaInsets();
  return (
    <View role="main" style={[layout.fill, styles.sky, { paddingTop: top }]}>
      <ScrollView bounces={false} contentContainerStyle={styles.page}>
        <View style={[styles.column, styles.words]}>
          <View style={[layout.row, layout.centre]}>
            <BrandMark side={sizes.avatar.md} />
            <Text variant="title" tone="surface" style={layout.shrink}>
              {APP_NAME}
            </Text>
          </View>
          <Text role="heading" variant={LARGE_TEXT ? 'heading' : 'pageTitle'} tone="surface" centred>
            {'Every campus,\none conversation'}
          </Text>
          <Text tone="onTealMuted" centred>
            Meet students across Namibia, from Rundu to Keetmanshoop.
          </Text>
        </View>
        <View style={styles.dunes}>
          <Image source={dunes} accessibilityLabel="" contentPosition="bottom" style={StyleSheet.absoluteFill} />
        </View>

        <View style={[styles.ground, { paddingBottom: bottom + space.sm }]}>
          <View style={[styles.column, layout.stack]}>
            <View style={[layout.wrap, styles.offers]}>
              {OFFERS.map(([icon, label]) => (
                <View key={label} style={styles.offer}>
                  <Icon name={icon} size="lg" />
                  <Text variant="label" tone="teal">
                    {label}
                  </Text>
                </View>
              ))}
            </View>
            <Button
              kind="accent"
              label="Create account"
              onPress={() => go.navigate('EmailCode', { purpose: 'create' })}
            />
            <Button kind="outline" label="Sign in" onPress={() => go.navigate('SignIn')} />
            <LegalLinks />
          </View>
        </View>
      </ScrollView>
    </View>
  );
}

const styles = StyleSheet.create({
  sky: { backgroundColor: colors.teal },
  page: { flexGrow: 1 },
  column: { width: '100%', maxWidth: sizes.dialog, alignSelf: 'center', paddingHorizontal: space.xl },
  words: { flexGrow: 1, justifyContent: 'center', gap: space.md, paddingTop: space.lg },
  // The picture is drawn very wide, so any screen shows its middle.
  dunes: { flexGrow: 2, minHeight: 170, maxHeight: 280 },
  ground: { marginTop: -1, backgroundColor: colors.page },
  offers: { justifyContent: 'space-around', paddingVertical: space.sm },
  offer: { alignItems: 'center', gap: space.xxs },
});
