import { Image, type ImageProps } from 'expo-image';
import type { ReactElement } from 'react';
import { useMediaSource } from '@/hooks/use-media-source';

interface Props extends Omit<ImageProps, 'source' | 'placeholder'> {
  /** A MediaRef's `thumbPath` in lists, its `path` when shown large, or an `avatarUrl`. */
  path: string;
  blurhash?: string | null;
}

/** A picture from our server. Without an `accessibilityLabel` it is decoration. */
export function MediaImage({ path, blurhash, ...props }: Props): ReactElement {
  const source = useMediaSource(path);
  return (
    <Image
      accessibilityLabel=""
      contentFit="cover"
      placeholderContentFit="cover"
      {...props}
      source={source}
      recyclingKey={path}
      placeholder={blurhash ? { blurhash } : undefined}
    />
  );
}
