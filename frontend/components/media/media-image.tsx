import type { MediaRef } from '@student-social/contract/common';
import { Image, type ImageProps } from 'expo-image';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { useMediaSource } from '@/hooks/use-media-source';

interface Props extends Omit<ImageProps, 'source' | 'placeholder'> {
  /** A MediaRef's `path` when it is shown large, or an `avatarUrl`. Lists use `Thumbnail`. */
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

/** The small rendition. Without a `style` it fills its parent. */
export function Thumbnail({ media, ...props }: Omit<Props, 'path'> & { media: MediaRef }): ReactElement {
  const { thumbPath, path, blurhash } = media;
  return <MediaImage path={thumbPath ?? path} blurhash={blurhash} style={StyleSheet.absoluteFill} {...props} />;
}
