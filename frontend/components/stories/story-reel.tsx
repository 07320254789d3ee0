import type { Place } from '@student-social/contract/common';
import type { Story } from '@student-social/contract/stories';
import { useEffect, useEffectEvent, useState, type ReactElement } from 'react';
import { ActivityIndicator } from 'react-native';
import { Button } from '@/components/ui/button';
import { useGoBack } from '@/hooks/use-go';
import { useReel } from '@/hooks/use-stories';
import { messageOf, unreachable } from '@/lib/api-error';
import { colors } from '@/styles/tokens';
import { StoryFrame } from './story-frame';
import { StoryNotice } from './story-notice';

interface Props {
  authorId: string;
  place: Place;
  onPreviousAuthor(): void;
  onNextAuthor(): void;
}

function firstUnseen(stories: Story[]): number {
  return Math.max(
    0,
    stories.findIndex(({ seen }) => !seen),
  );
}

/** Plays one author's stories, from the first that the student has not seen. */
export function StoryReel({ authorId, place, onPreviousAuthor, onNextAuthor }: Props): ReactElement | null {
  const goBack = useGoBack();
  const { data: stories, error, isPaused, refetch } = useReel(authorId, place);
  const [index, setIndex] = useState<number>();
  if (index === undefined && stories?.length) setIndex(firstUnseen(stories));

  // Deleting the last story, or blocking its author, ends the reel as watching it does.
  const finished = index !== undefined && stories !== undefined && index >= stories.length;
  const finish = useEffectEvent(onNextAuthor);
  useEffect(() => {
    if (finished) finish();
  }, [finished]);
  if (finished) return null;

  const story = index !== undefined && stories?.[index];
  if (story) {
    return (
      <StoryFrame
        key={story.id}
        story={story}
        index={index}
        count={stories.length}
        onPrevious={() => (index > 0 ? setIndex(index - 1) : onPreviousAuthor())}
        onNext={() => setIndex(index + 1)}
      />
    );
  }

  const failure = error ?? (isPaused ? unreachable() : null);
  const message = failure ? messageOf(failure) : stories && 'This story has ended';
  return (
    <StoryNotice message={message}>
      {message === undefined && <ActivityIndicator aria-label="Loading" color={colors.surface} />}
      {failure && <Button kind="outline" icon="refresh" label="Retry" onPress={() => void refetch()} />}
      <Button kind="outline" label="Close" onPress={goBack} />
    </StoryNotice>
  );
}
