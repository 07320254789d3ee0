import type { ReactElement } from 'react';
import { OwnProfileTabs } from '@/components/profile/profile-tabs';
import { TabScreen } from '@/components/shell/tab-screen';
import type { ScreenProps } from '@/lib/screens';

export function ProfileView({ route }: ScreenProps<'Profile'>): ReactElement {
  return (
    <TabScreen>
      <OwnProfileTabs tab={route.params?.tab} />
    </TabScreen>
  );
}
