import type { ComponentProps, ReactElement, ReactNode } from 'react';
import { Button } from '@/components/ui/button';
import { dataToShow, EmptyState, Loaded, type LoadedProps } from '@/components/ui/states';
import { useGoBack } from '@/hooks/use-go';
import { ScrollBody } from './screen';

function GoBack(): ReactElement {
  const goBack = useGoBack();
  return <Button kind="outline" label="Go back" onPress={goBack} />;
}

/** Fills a screen that has nothing to show, and leads out of it. */
export function Unavailable(props: Omit<ComponentProps<typeof EmptyState>, 'children'>): ReactElement {
  return (
    <ScrollBody>
      <EmptyState {...props}>
        <GoBack />
      </EmptyState>
    </ScrollBody>
  );
}

/** The page of something that a moderator hid. */
export function RemovedPage(): ReactElement {
  return <Unavailable icon="eye-off-outline" title="Content removed" message="A moderator has hidden this." />;
}

/** `Loaded` for a whole screen. The data lays itself out; the skeleton and the error sit in the column, and scroll. */
export function LoadedPage<Data>(props: LoadedProps<Data>): ReactNode {
  const data = dataToShow(props.query);
  if (data !== undefined) return props.children(data);
  return (
    <ScrollBody>
      <Loaded {...props} wayOut={<GoBack />} />
    </ScrollBody>
  );
}
