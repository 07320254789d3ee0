import { useFlashListContext } from '@shopify/flash-list';
import type { ReactElement, Ref } from 'react';
import { View, type LayoutChangeEvent, type ViewProps } from 'react-native';

/** Every FlashList's cell. A layout event can arrive after the list has shrunk, and FlashList 2.0 throws on that. */
export function ListCell({ index, onLayout, ...props }: ViewProps & { index: number; ref?: Ref<View> }): ReactElement {
  const list = useFlashListContext();

  function reportLayout(event: LayoutChangeEvent): void {
    if (list?.getRef()?.getLayout(index)) onLayout?.(event);
  }
  return <View {...props} onLayout={reportLayout} />;
}
