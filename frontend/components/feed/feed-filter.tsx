import type { Place } from '@student-social/contract/common';
import { useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { PlaceSheet } from '@/components/campuses/place-sheet';
import { CapsuleSwitch } from '@/components/ui/capsule-switch';
import { Icon } from '@/components/ui/icon';
import { Tap } from '@/components/ui/tap';
import { Text } from '@/components/ui/text';
import { useCampuses } from '@/hooks/use-campuses';
import { useColumn, useIsWide } from '@/hooks/use-layout';
import { useMe } from '@/hooks/use-me';
import { EVERYWHERE, placeKey, placeName } from '@/lib/places';
import { layout } from '@/styles/primitives';
import { textSize } from '@/styles/text-size';
import { borders, colors, radii, sizes, space } from '@/styles/tokens';

/** Narrower than this, the button beside the switch has no room for words. */
const LABELLED_FROM = 350;
const SWITCH_WIDTH = 232;

interface Props {
  value: Place;
  onChange(place: Place): void;
}

/** "All campuses" and "My campus", and beside them the way to any other place. */
export function FeedFilter({ value, onChange }: Props): ReactElement {
  const { campusId } = useMe();
  const { width, gutter } = useColumn();
  const wide = useIsWide();
  const name = placeName(value, useCampuses());
  const [choosing, setChoosing] = useState(false);

  const own = value.campusId === campusId ? 'own' : undefined;
  const half = placeKey(value) === '' ? 'all' : own;
  const labelled = width >= LABELLED_FROM;
  const ink = half ? 'teal' : 'surface';

  return (
    <View style={[layout.wrap, styles.bar, { paddingHorizontal: gutter }]}>
      <CapsuleSwitch
        label="Show posts from"
        options={[
          { value: 'all', label: 'All campuses' },
          { value: 'own', label: 'My campus' },
        ]}
        value={half}
        onChange={(chosen) => onChange(chosen === 'own' ? { campusId } : EVERYWHERE)}
        style={labelled ? [styles.switch, wide && styles.wideSwitch] : layout.fill}
      />
      <Tap
        aria-label={half ? 'Other places' : `Other places: ${name}`}
        onPress={() => setChoosing(true)}
        style={[styles.other, labelled && layout.grow, !half && styles.otherChosen]}
      >
        <Icon name={half ? 'location-outline' : 'location'} color={ink} />
        {labelled && (
          <Text variant="label" tone={ink} numberOfLines={1} style={layout.shrink}>
            {half ? 'Places' : name}
          </Text>
        )}
      </Tap>
      <PlaceSheet countPosts visible={choosing} value={value} onChange={onChange} onClose={() => setChoosing(false)} />
    </View>
  );
}

const styles = StyleSheet.create({
  bar: { rowGap: space.xs, paddingVertical: space.sm, borderBottomWidth: borders.thin, borderColor: colors.rule },
  switch: { flexShrink: 1, flexBasis: textSize(SWITCH_WIDTH) },
  wideSwitch: { flexGrow: 1 },
  other: {
    flexBasis: sizes.target,
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.xs,
    paddingHorizontal: space.sm,
    borderRadius: radii.full,
    borderWidth: borders.thin,
    borderColor: colors.outline,
    backgroundColor: colors.surface,
  },
  otherChosen: { backgroundColor: colors.teal, borderColor: colors.teal },
});
