import type { Campus } from '@student-social/contract/campuses';
import type { Place } from '@student-social/contract/common';
import { PAGE_SIZE } from '@student-social/contract/limits';
import { useState, type ReactElement } from 'react';
import { View } from 'react-native';
import { CampusCard } from '@/components/campuses/campus-card';
import { FeedList } from '@/components/feed/feed-list';
import { CampusStudents } from '@/components/people/campus-students';
import { Screen } from '@/components/shell/screen';
import { EmptyState, Loaded } from '@/components/ui/states';
import { TabStrip } from '@/components/ui/tab-strip';
import { useCampus, useCampusesQuery } from '@/hooks/use-campuses';
import { useGoToTab } from '@/hooks/use-go';
import { useColumn } from '@/hooks/use-layout';
import { campusName } from '@/lib/campus-name';
import type { ScreenProps } from '@/lib/screens';
import { usePlaceStore } from '@/stores/places';
import { layout } from '@/styles/primitives';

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
        {tab === 'students' && <CampusStudents campusId={campus.id} />}
      </View>
    </>
  );
}

export function CampusView({ route }: ScreenProps<'Campus'>): ReactElement {
  const campuses = useCampusesQuery();
  const campus = useCampus(route.params.id);
  return (
    <Screen title={campus ? campusName(campus) : 'Campus'}>
      <Loaded query={campuses}>
        {() =>
          campus ? (
            <CampusTabs key={campus.id} campus={campus} />
          ) : (
            <EmptyState icon="school-outline" title="This campus isn't on our list" />
          )
        }
      </Loaded>
    </Screen>
  );
}
