import type { ReactElement } from 'react';
import { NoticeRow } from '@/components/notifications/notice-row';
import { Screen } from '@/components/shell/screen';
import { Button } from '@/components/ui/button';
import { PagedList } from '@/components/ui/paged-list';
import { RowsSkeleton } from '@/components/ui/skeleton';
import { EmptyState } from '@/components/ui/states';
import { useBell } from '@/hooks/use-bell';
import { useGo } from '@/hooks/use-go';

export function NotificationsView(): ReactElement {
  const go = useGo();
  const list = useBell();
  return (
    <Screen title="Notifications">
      <PagedList
        list={list}
        skeleton={<RowsSkeleton />}
        renderItem={({ item }) => <NoticeRow notice={item} />}
        empty={
          <EmptyState
            icon="notifications-outline"
            title="No notifications yet"
            message="When someone answers your post, or a conversation that you joined, you'll see it here."
          >
            <Button kind="outline" label="Write a post" onPress={() => go.navigate('Compose')} />
          </EmptyState>
        }
      />
    </Screen>
  );
}
