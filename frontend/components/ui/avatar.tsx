import type { Person } from '@student-social/contract/common';
import { searchWords } from '@student-social/contract/search';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { MediaImage } from '@/components/media/media-image';
import { layout } from '@/styles/primitives';
import { borders, colors, radii, sizes } from '@/styles/tokens';
import { Text } from './text';

const LETTER_SCALE = 0.38;

function initialsOf(name: string): string {
  return searchWords(name)
    .slice(0, 2)
    .map(([first = '']) => first.toUpperCase())
    .join('');
}

interface Props {
  person: Pick<Person, 'displayName' | 'avatarUrl'>;
  size?: keyof typeof sizes.avatar;
}

/** Hidden from screen readers: the name always stands beside it. */
export function Avatar({ person, size = 'md' }: Props): ReactElement {
  const side = sizes.avatar[size];
  return (
    <View aria-hidden style={[styles.disc, layout.centre, { width: side, height: side }]}>
      <Text
        variant="strong"
        tone="teal"
        allowFontScaling={false}
        style={{ fontSize: side * LETTER_SCALE, lineHeight: side / 2 }}
      >
        {initialsOf(person.displayName)}
      </Text>
      {person.avatarUrl && <MediaImage path={person.avatarUrl} style={StyleSheet.absoluteFill} />}
    </View>
  );
}

const styles = StyleSheet.create({
  disc: {
    overflow: 'hidden',
    borderRadius: radii.full,
    borderWidth: borders.thin,
    borderColor: colors.outline,
    backgroundColor: colors.tag,
  },
});
