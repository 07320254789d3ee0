import type { Story } from '@student-social/contract/stories';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { Age } from '@/components/ui/age';
import { Avatar } from '@/components/ui/avatar';
import { IconButton } from '@/components/ui/icon-button';
import { Tap } from '@/components/ui/tap';
import { Text } from '@/components/ui/text';
import { useGo, useGoBack } from '@/hooks/use-go';
import { useMe } from '@/hooks/use-me';
import { blockAction, reportAction } from '@/hooks/use-safety';
import { deleteStory } from '@/hooks/use-stories';
import { showMenu } from '@/stores/overlays';
import { layout } from '@/styles/primitives';

interface Props {
  story: Story;
  stopped: boolean;
  setStopped(stopped: boolean): void;
}

export function StoryHeader({ story: { id, author, createdAt }, stopped, setStopped }: Props): ReactElement {
  const go = useGo();
  const goBack = useGoBack();
  const own = useMe().id === author.id;

  function openMenu(): void {
    showMenu(own ? 'Your story' : `${author.displayName}'s story`, [
      own && { label: 'Delete', icon: 'trash-outline', danger: true, run: () => void deleteStory(id) },
      !own && reportAction('story', id),
      !own && blockAction(author),
    ]);
  }

  return (
    <View style={styles.header}>
      <Tap
        role="link"
        onPress={() => go.navigate('Student', { handle: author.handle })}
        style={[layout.row, layout.fill]}
      >
        <Avatar person={author} size="sm" />
        <View style={layout.fill}>
          <Text variant="label" tone="surface" numberOfLines={2}>
            {author.displayName}
          </Text>
          <Text variant="caption" tone="onTealMuted" numberOfLines={1}>
            <Age time={createdAt} />
          </Text>
        </View>
      </Tap>
      <IconButton
        icon={stopped ? 'play' : 'pause'}
        color="surface"
        label={stopped ? 'Play' : 'Pause'}
        onPress={() => setStopped(!stopped)}
      />
      <IconButton icon="ellipsis-horizontal" color="surface" label="Story options" onPress={openMenu} />
      <IconButton icon="close" color="surface" label="Close" onPress={goBack} />
    </View>
  );
}

const styles = StyleSheet.create({ header: { flexDirection: 'row', alignItems: 'center' } });
