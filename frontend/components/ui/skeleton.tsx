import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View, type DimensionValue, type StyleProp, type ViewStyle } from 'react-native';
import { layout } from '@/styles/primitives';
import { colors, radii, sizes, space } from '@/styles/tokens';

const ROWS = [0, 1, 2];

/** The outline of what is loading, in the shape that it will have. */
export function Skeleton({ style, children }: { style?: StyleProp<ViewStyle>; children: ReactNode }): ReactElement {
  return (
    <View role="progressbar" aria-label="Loading" style={[layout.stack, style]}>
      {children}
    </View>
  );
}

/** Stands for a line of text, or with a `style` for anything else. */
export function Bone({ width, style }: { width?: DimensionValue; style?: StyleProp<ViewStyle> }): ReactElement {
  return <View style={[styles.bone, { width }, style ?? styles.line]} />;
}

export function BoneCard({ style, children }: { style?: StyleProp<ViewStyle>; children: ReactNode }): ReactElement {
  return <View style={[layout.card, layout.stack, styles.faint, style]}>{children}</View>;
}

function Someone(): ReactElement {
  return (
    <View style={[layout.row, layout.stack]}>
      <Bone width={sizes.avatar.md} style={styles.face} />
      <View style={[layout.fill, styles.words]}>
        <Bone width="60%" />
        <Bone width="40%" />
      </View>
    </View>
  );
}

/** Cards with an author and some text. */
export function CardsSkeleton({ count = ROWS.length }: { count?: number }): ReactElement {
  return (
    <Skeleton>
      {ROWS.slice(0, count).map((row) => (
        <BoneCard key={row}>
          <Someone />
          <Bone />
          <Bone width="55%" />
        </BoneCard>
      ))}
    </Skeleton>
  );
}

/** Rows of people or chats. */
export function RowsSkeleton(): ReactElement {
  return (
    <Skeleton>
      {ROWS.map((row) => (
        <BoneCard key={row}>
          <Someone />
        </BoneCard>
      ))}
    </Skeleton>
  );
}

/** The page of a listing or an event. */
export function DetailSkeleton(): ReactElement {
  return (
    <Skeleton>
      <Bone style={styles.picture} />
      <Bone width="35%" />
      <Bone width="80%" />
      <BoneCard>
        <Someone />
      </BoneCard>
    </Skeleton>
  );
}

const styles = StyleSheet.create({
  bone: { borderRadius: radii.full, backgroundColor: colors.rule },
  line: { height: space.md },
  faint: { borderColor: colors.rule },
  face: { height: sizes.avatar.md },
  words: { gap: space.sm },
  picture: { height: 220, borderRadius: radii.card },
});
