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
  /** At the right end: a menu or a button. */
  children?: ReactNode;
}

/** Who something is from. The face and name open their profile, and the campus its page. */
export function Byline({ person, campusId, note, children }: Props): ReactElement {
  const go = useGo();
  const openProfile = (): void => go.navigate('Student', { handle: person.handle });
  return (
    <View style={styles.byline}>
      <Tap role="none" accessible={false} tabIndex={-1} onPress={openProfile}>
        <Avatar person={person} />
      </Tap>
      <View style={layout.fill}>
        <View style={LARGE_TEXT ? layout.wrap : layout.row}>
          <Tap role="link" onPress={openProfile} style={styles.name}>
            <Text variant="strong" numberOfLines={LARGE_TEXT ? 2 : 1}>
              {person.displayName}
            </Text>
          </Tap>
          {note !== undefined && (
            <Text variant="caption" tone="muted" numberOfLines={1} style={styles.note}>
              {note}
            </Text>
          )}
        </View>
        <CampusLabel campusId={campusId ?? person.campusId} />
      </View>
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  // Above what follows it, which the campus link's target reaches into.
  byline: { flexDirection: 'row', alignItems: 'center', gap: space.md, zIndex: 1 },
  // The target reaches above the name, as the campus link's reaches below.
  name: { flexShrink: 1, paddingTop: 22, marginTop: -22 },
  note: { flexShrink: 0 },
});
