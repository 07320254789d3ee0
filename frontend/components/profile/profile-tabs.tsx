import { useNavigation, type NavigationProp } from '@react-navigation/native';
import { useState, type ReactElement } from 'react';
import { SavedTab } from '@/components/saved/saved-tab';
import { useMe } from '@/hooks/use-me';
import { refreshProfiles, useOwnProfile, type ShownProfile } from '@/hooks/use-profile';
import type { Shelf } from '@/hooks/use-profile-listings';
import type { TabParams } from '@/lib/screens';
import { CountCapsules } from './count-capsules';
import { ListingsTab } from './listings-tab';
import { PostsTab } from './posts-tab';
import { OwnActions, VisitorActions } from './profile-actions';
import { ProfileHeader } from './profile-header';
import { TabsUnderHeader } from './tabs-under-header';

/** A whole profile. `tab` comes from the address, so it may be anything. */
export function ProfileTabs({ profile, tab }: { profile: ShownProfile; tab: string | undefined }): ReactElement {
  const navigation = useNavigation<NavigationProp<TabParams, 'Profile'>>();
  const own = useMe().id === profile.id;
  const [shelf, setShelf] = useState<Shelf>('active');
  const [choices, setChoices] = useState(0);

  function openTab(value: string): void {
    setChoices(choices + 1);
    navigation.setParams({ tab: value === 'posts' ? undefined : value });
  }

  function openCounted(list: 'posts' | Shelf): void {
    if (list !== 'posts') setShelf(list);
    openTab(list === 'posts' ? 'posts' : 'listings');
  }

  const tabs = [
    { value: 'posts', label: 'Posts', content: <PostsTab profile={profile} own={own} /> },
    {
      value: 'listings',
      label: 'Listings',
      content: <ListingsTab profile={profile} own={own} shelf={shelf} onShelfChange={setShelf} />,
    },
    ...(own ? [{ value: 'saved', label: 'Saved', content: <SavedTab /> }] : []),
  ];

  return (
    <TabsUnderHeader
      header={
        <ProfileHeader profile={profile}>
          <CountCapsules counts={profile.counts} onOpen={openCounted} />
          {own ? <OwnActions /> : <VisitorActions student={profile} />}
        </ProfileHeader>
      }
      tabs={tabs}
      value={tabs.find(({ value }) => value === tab?.toLowerCase())?.value ?? 'posts'}
      onChange={openTab}
      choices={choices}
      onRefresh={refreshProfiles}
    />
  );
}

export function OwnProfileTabs({ tab }: { tab: string | undefined }): ReactElement {
  return <ProfileTabs profile={useOwnProfile()} tab={tab} />;
}
