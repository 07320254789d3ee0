import type { Person } from '@student-social/contract/common';
import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { CampusLabel } from '@/components/campuses/campus-label';
import { Avatar } from '@/components/ui/avatar';
import { Tap } from '@/components/ui/tap';
import { Text } from '@/components/ui/text';
import { useGo } from '@/hooks/use-go';
import { layout } from '@/styles/primitives';
import { LARGE_TEXT, space } from '@/styles/tokens';

interface Props {
  person: Person;
  /** Where the content was written from, if not the person's campus now. */
  campusId?: string;
  /** Beside the name: a time, or a role such as "Organiser". */
  note?: string;
  /** At the right end of the name's line: a menu. */
  children?: ReactNode;
}

/** Who something is from. The face and name open their profile, and the campus its page. */
export function Byline({ person, campusId, note, children }: Props): ReactElement {
  const go = useGo();
  const openProfile = (): void => go.navigate('Student', { handle: person.handle });
  return (
    <View style={styles.byline}>
      <Tap role="none" accessible={false} tabIndex={-1} onPress={openProfile}>
        <Avatar person={person} size={LARGE_TEXT ? 'sm' : 'md'} />
      </Tap>
      <View style={layout.fill}>
        <View style={styles.top}>
          <View style={[layout.wrap, layout.fill]}>
            <Tap role="link" onPress={openProfile} style={styles.name}>
              <Text variant="strong">{person.displayName}</Text>
            </Tap>
            {note !== undefined && (
              <Text variant="caption" tone="muted">
                {note}
              </Text>
            )}
          </View>
          {children && <View style={styles.end}>{children}</View>}
        </View>
        <CampusLabel campusId={campusId ?? person.campusId} />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  // Above what follows it, which the campus link's target reaches into.
  byline: { flexDirection: 'row', alignItems: 'flex-start', gap: LARGE_TEXT ? space.xxs : space.md, zIndex: 1 },
  top: { flexDirection: 'row', alignItems: 'flex-start', gap: space.sm, zIndex: 1 },
  // The target reaches above the name, as the campus link's reaches below.
  name: { maxWidth: '100%', paddingTop: 22, marginTop: -22 },
  // Only as tall as the name, which leaves the campus the whole width.
  end: { marginVertical: -11 },
});
