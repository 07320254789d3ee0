import { ERASE_AFTER_DAYS } from '@student-social/contract/limits';
import { useMutation } from '@tanstack/react-query';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { Intro } from '@/components/accounts/intro';
import { Screen, ScrollBody } from '@/components/shell/screen';
import { Button } from '@/components/ui/button';
import { ErrorText } from '@/components/ui/field';
import { Icon, type IconName } from '@/components/ui/icon';
import { Text } from '@/components/ui/text';
import { useAccountActions } from '@/hooks/use-account-actions';
import { useGoBack } from '@/hooks/use-go';
import { useMe } from '@/hooks/use-me';
import { messageOf } from '@/lib/api-error';
import { askToConfirm } from '@/stores/overlays';
import { layout } from '@/styles/primitives';

const CONSEQUENCES: [IconName, string][] = [
  ['eye-off-outline', 'Your profile, posts, comments, stories, events and listings disappear at once.'],
  ['trash-outline', `They are erased after ${ERASE_AFTER_DAYS} days, with your photos, videos and saved items.`],
  ['chatbubbles-outline', 'Messages you sent stay in the other student\'s chat, from "Deleted user".'],
  ['calendar-outline', 'Your seats at events go to other students.'],
];

export function DeleteAccountView(): ReactElement {
  const me = useMe();
  const goBack = useGoBack();
  const { deleteAccount } = useAccountActions();
  const deletion = useMutation({ mutationFn: deleteAccount });

  async function confirmAndDelete(): Promise<void> {
    const agreed = await askToConfirm({
      title: `Delete @${me.handle}?`,
      message: "You'll be signed out everywhere, and the account can't be brought back.",
      confirmLabel: 'Delete for good',
      danger: true,
    });
    if (agreed) deletion.mutate(me.id);
  }

  return (
    <Screen title="Delete account">
      <ScrollBody narrow>
        <Intro icon="warning-outline" title="This can't be undone">
          You can join again with the same e-mail, but you would start from nothing.
        </Intro>
        <View style={[layout.card, layout.stack]}>
          {CONSEQUENCES.map(([icon, text]) => (
            <View key={icon} style={layout.row}>
              <Icon name={icon} />
              <Text style={layout.fill}>{text}</Text>
            </View>
          ))}
        </View>
        <ErrorText message={deletion.error ? messageOf(deletion.error) : undefined} />
        <Button
          kind="danger"
          label="Delete my account"
          busy={deletion.isPending}
          onPress={() => void confirmAndDelete()}
        />
        <Button kind="outline" label="Keep my account" onPress={goBack} />
      </ScrollBody>
    </Screen>
  );
}
