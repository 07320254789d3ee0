import type { Campus } from '@student-social/contract/campuses';
import type { Place } from '@student-social/contract/common';
import { PAGE_SIZE } from '@student-social/contract/limits';
import { useState, type ReactElement } from 'react';
import { View } from 'react-native';
import { CampusCard } from '@/components/campuses/campus-card';
import { FeedList } from '@/components/feed/feed-list';
import { StudentList } from '@/components/people/student-list';
import { LoadedPage, Unavailable } from '@/components/shell/loaded-page';
import { Screen } from '@/components/shell/screen';
import { EmptyState } from '@/components/ui/states';
import { TabStrip } from '@/components/ui/tab-strip';
import { useCampus, useCampusesQuery } from '@/hooks/use-campuses';
import { useGoToTab } from '@/hooks/use-go';
import { useColumn } from '@/hooks/use-layout';
import { campusName } from '@/lib/campus-name';
import type { ScreenProps } from '@/lib/screens';
import { usePlaceStore } from '@/stores/places';
import { layout } from '@/styles/primitives';

function NoStudents(): ReactElement {
  return (
    <EmptyState
      icon="people-outline"
      title="No students here yet"
      message="Know someone on this campus? Tell them to join."
    />
  );
}

function CampusTabs({ campus }: { campus: Campus }): ReactElement {
  const goToTab = useGoToTab();
  const { gutter } = useColumn();
  const [tab, setTab] = useState<'posts' | 'students'>('posts');

  function showOnHome(place: Place): void {
    usePlaceStore.setState({ feed: place });
    goToTab('Home', place);
  }

  return (
    <>
      <View style={{ paddingHorizontal: gutter }}>
        <TabStrip
          tabs={[
            { value: 'posts', label: 'Posts' },
            { value: 'students', label: 'Students' },
          ]}
          value={tab}
          onChange={(chosen) => setTab(chosen)}
        />
      </View>
      <View style={layout.fill}>
        <FeedList
          // The limit gives this page its own cached pages, so that refreshing it never moves Home's list.
          query={{ campusId: campus.id, limit: PAGE_SIZE.default }}
          active={tab === 'posts'}
          header={<CampusCard campus={campus} />}
          onWiden={showOnHome}
        />
        {tab === 'students' && <StudentList query={{ campusId: campus.id }} empty={<NoStudents />} />}
      </View>
    </>
  );
}

export function CampusView({ route }: ScreenProps<'Campus'>): ReactElement {
  const campuses = useCampusesQuery();
  const campus = useCampus(route.params.id);
  return (
    <Screen title={campus ? campusName(campus) : 'Campus'}>
      <LoadedPage query={campuses}>
        {() =>
          campus ? (
            <CampusTabs key={campus.id} campus={campus} />
          ) : (
            <Unavailable icon="school-outline" title="This campus isn't on our list" />
          )
        }
      </LoadedPage>
    </Screen>
  );
}
