import { useState, type ReactElement } from 'react';
import { View } from 'react-native';
import { CaseCard } from '@/components/safety/case-card';
import { DecisionCard } from '@/components/safety/decision-card';
import { Screen } from '@/components/shell/screen';
import { ListTitle } from '@/components/ui/list-title';
import { PagedList } from '@/components/ui/paged-list';
import { EmptyState } from '@/components/ui/states';
import { TabStrip } from '@/components/ui/tab-strip';
import { useColumn } from '@/hooks/use-layout';
import { usePaged } from '@/hooks/use-paged';
import { useSocketEvent } from '@/hooks/use-socket-event';

const TABS = [
  { value: 'open', label: 'Open' },
  { value: 'history', label: 'History' },
];

function OpenCases(): ReactElement {
  const list = usePaged('GET /reports', { query: {} }, { staleTime: 0 });
  // Only an empty queue fills by itself: a card must never move under a finger that is about to suspend someone.
  useSocketEvent('badges:changed', (badge) => badge === 'reports' && list.items.length === 0 && list.retry());
  return (
    <PagedList
      list={list}
      ListHeaderComponent={<ListTitle list={list}>To review</ListTitle>}
      renderItem={({ item }) => <CaseCard item={item} />}
      empty={<EmptyState icon="shield-checkmark-outline" title="No open reports" message="New reports appear here." />}
    />
  );
}

function History(): ReactElement {
  const list = usePaged('GET /decisions', { query: {} }, { staleTime: 0 });
  return (
    <PagedList
      list={list}
      renderItem={({ item }) => <DecisionCard item={item} />}
      empty={
        <EmptyState
          icon="time-outline"
          title="Nothing decided yet"
          message="Every decision is listed here, and a hide or a suspension can be undone."
        />
      }
    />
  );
}

export function ReportsView(): ReactElement {
  const [tab, setTab] = useState('open');
  const { gutter } = useColumn();
  return (
    <Screen title="Reports">
      <View style={{ paddingHorizontal: gutter }}>
        <TabStrip tabs={TABS} value={tab} onChange={setTab} />
      </View>
      {tab === 'open' ? <OpenCases /> : <History />}
    </Screen>
  );
}
