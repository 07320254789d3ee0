import type { Person } from '@student-social/contract/common';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { Screen } from '@/components/shell/screen';
import { Avatar } from '@/components/ui/avatar';
import { Button } from '@/components/ui/button';
import { PagedList } from '@/components/ui/paged-list';
import { RowsSkeleton } from '@/components/ui/skeleton';
import { EmptyState } from '@/components/ui/states';
import { Text } from '@/components/ui/text';
import { usePaged } from '@/hooks/use-paged';
import { unblockAction } from '@/hooks/use-safety';
import { layout } from '@/styles/primitives';
import { LARGE_TEXT } from '@/styles/tokens';

function BlockedRow({ person }: { person: Person }): ReactElement {
  return (
    <View style={[layout.card, LARGE_TEXT ? layout.stack : layout.row]}>
      <View style={[layout.row, !LARGE_TEXT && layout.fill]}>
        {/* Their picture is not served across a block. */}
        <Avatar person={{ ...person, avatarUrl: null }} />
        <View style={layout.fill}>
          <Text variant="strong">{person.displayName}</Text>
          <Text variant="caption" tone="muted" numberOfLines={1}>
            @{person.handle}
          </Text>
        </View>
      </View>
      <Button
        kind="outline"
        label="Unblock"
        aria-label={`Unblock ${person.displayName}`}
        onPress={unblockAction(person).run}
      />
    </View>
  );
}

export function BlockedStudentsView(): ReactElement {
  const list = usePaged('GET /me/blocks', { query: {} });
  return (
    <Screen title="Blocked students">
      <PagedList
        list={list}
        skeleton={<RowsSkeleton />}
        renderItem={({ item }) => <BlockedRow person={item} />}
        empty={
          <EmptyState
            icon="ban-outline"
            title="You haven't blocked anyone"
            message="You can block a student from their profile, a post or a chat."
          />
        }
      />
    </Screen>
  );
}
