import type { ListedStudent } from '@student-social/contract/students';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { CampusTag } from '@/components/campuses/campus-label';
import { Avatar } from '@/components/ui/avatar';
import { Icon } from '@/components/ui/icon';
import { Tap } from '@/components/ui/tap';
import { Text } from '@/components/ui/text';
import { useGo } from '@/hooks/use-go';
import { layout } from '@/styles/primitives';
import { LARGE_TEXT, space } from '@/styles/tokens';

export function StudentRow({ student }: { student: ListedStudent }): ReactElement {
  const go = useGo();
  const { displayName, handle, studyField, year, campusId } = student;
  return (
    <Tap
      role="link"
      testID="student-row"
      onPress={() => go.navigate('Student', { handle })}
      style={[layout.card, layout.row, styles.row]}
    >
      <Avatar person={student} size={LARGE_TEXT ? 'md' : 'lg'} />
      <View style={[layout.fill, styles.words]}>
        <Text variant="strong">{displayName}</Text>
        <Text variant="caption" tone="muted">
          @{handle} · {studyField}, year {year}
        </Text>
        <CampusTag campusId={campusId} />
      </View>
      {!LARGE_TEXT && <Icon name="chevron-forward" size="sm" color="muted" />}
    </Tap>
  );
}

const styles = StyleSheet.create({ row: { gap: space.md, padding: space.md }, words: { gap: space.xxs } });
