import type { ReactElement } from 'react';
import { NotificationSettings } from '@/components/settings/notification-settings';
import { Screen, ScrollBody } from '@/components/shell/screen';
import type { IconName } from '@/components/ui/icon';
import { ListRow, RowGroup } from '@/components/ui/list-row';
import { Text } from '@/components/ui/text';
import { LEGAL_PAGE_NAMES, LEGAL_PAGES, type LegalPageName } from '@/constants/legal';
import { useGo } from '@/hooks/use-go';
import { useMe } from '@/hooks/use-me';
import { useSignOut } from '@/hooks/use-sign-out';

const LEGAL_ICONS: Record<LegalPageName, IconName> = {
  terms: 'document-text-outline',
  rules: 'heart-outline',
  privacy: 'lock-closed-outline',
};

export function SettingsView(): ReactElement {
  const go = useGo();
  const me = useMe();
  const signOut = useSignOut();
  return (
    <Screen title="Settings">
      <ScrollBody narrow>
        <RowGroup title="Account">
          <ListRow
            icon="person-outline"
            label="Edit profile"
            detail={`@${me.handle}`}
            onPress={() => go.navigate('EditProfile')}
          />
          <ListRow
            icon="key-outline"
            label="Password"
            detail={me.hasPassword ? 'Change your password' : 'Not set: you sign in with a code'}
            onPress={() => go.navigate('Password')}
          />
          <ListRow
            icon="shield-checkmark-outline"
            label="Verify student address"
            detail={me.verified ? "You're a verified student" : 'Get the mark on your profile'}
            onPress={() => go.navigate('VerifyStudent')}
          />
          <ListRow icon="ban-outline" label="Blocked students" onPress={() => go.navigate('BlockedStudents')} />
        </RowGroup>

        <NotificationSettings />

        <RowGroup title="About">
          {LEGAL_PAGE_NAMES.map((page) => (
            <ListRow
              key={page}
              icon={LEGAL_ICONS[page]}
              label={LEGAL_PAGES[page].title}
              onPress={() => go.navigate('Legal', { page })}
            />
          ))}
        </RowGroup>

        <RowGroup>
          <ListRow icon="log-out-outline" label="Sign out" trailing={null} onPress={() => void signOut()} />
          <ListRow icon="trash-outline" label="Delete account" danger onPress={() => go.navigate('DeleteAccount')} />
        </RowGroup>
        <Text variant="caption" tone="muted" centred>
          Signed in as {me.email}
        </Text>
      </ScrollBody>
    </Screen>
  );
}
