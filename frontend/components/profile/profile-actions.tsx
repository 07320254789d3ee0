import type { Person } from '@student-social/contract/common';
import { useState, type ComponentProps, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { Badge } from '@/components/ui/badge';
import { Button } from '@/components/ui/button';
import { IconButton } from '@/components/ui/icon-button';
import { ListRow, RowGroup } from '@/components/ui/list-row';
import { useBadges } from '@/hooks/use-badges';
import { useGo } from '@/hooks/use-go';
import { useMe } from '@/hooks/use-me';
import { useOpenChat } from '@/hooks/use-open-chat';
import { shareProfile } from '@/hooks/use-profile';
import { blockAction, reportAction } from '@/hooks/use-safety';
import { counted } from '@/lib/format';
import { showMenu } from '@/stores/overlays';
import { layout } from '@/styles/primitives';
import { borders, colors, LARGE_TEXT, radii, sizes } from '@/styles/tokens';

function SquareButton(props: ComponentProps<typeof IconButton>): ReactElement {
  return <IconButton {...props} style={styles.square} />;
}

function ReportsLink(): ReactElement {
  const go = useGo();
  const { reports } = useBadges();
  return (
    <RowGroup>
      <ListRow
        icon="flag-outline"
        label="Reports"
        detail={reports > 0 ? counted(reports, 'open report') : 'Nothing is waiting'}
        trailing={reports > 0 ? <Badge count={reports} /> : undefined}
        onPress={() => go.navigate('Reports')}
      />
    </RowGroup>
  );
}

export function OwnActions(): ReactElement {
  const go = useGo();
  const me = useMe();
  return (
    <View style={[layout.stack, styles.actions]}>
      <View style={layout.row}>
        <Button label="Edit profile" onPress={() => go.navigate('EditProfile')} style={layout.fill} />
        <SquareButton icon="share-social-outline" label="Share profile" onPress={() => shareProfile(me)} />
        <SquareButton icon="settings-outline" label="Settings" onPress={() => go.navigate('Settings')} />
      </View>
      {me.role === 'moderator' && <ReportsLink />}
    </View>
  );
}

export function VisitorActions({ student }: { student: Person }): ReactElement {
  const openChat = useOpenChat();
  const [opening, setOpening] = useState(false);

  async function message(): Promise<void> {
    setOpening(true);
    await openChat({ userId: student.id });
    setOpening(false);
  }

  return (
    <View style={[layout.row, styles.actions]}>
      <Button
        kind="accent"
        icon={LARGE_TEXT ? undefined : 'chatbubble-outline'}
        label="Message"
        busy={opening}
        onPress={() => void message()}
        style={layout.fill}
      />
      <SquareButton icon="share-social-outline" label="Share profile" onPress={() => shareProfile(student)} />
      <SquareButton
        icon="ellipsis-horizontal"
        label="Profile options"
        onPress={() => showMenu(student.displayName, [reportAction('user', student.id), blockAction(student)])}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  actions: { width: '100%', maxWidth: sizes.dialog, alignSelf: 'center' },
  square: {
    borderRadius: radii.lg,
    borderWidth: borders.strong,
    borderColor: colors.teal,
    backgroundColor: colors.surface,
  },
});
