import { Image } from 'expo-image';
import type { ReactElement } from 'react';
import mark from '@/assets/mark.png';
import { sizes } from '@/styles/tokens';

/** Made for a teal ground. */
export function BrandMark({ side = sizes.icon.xl }: { side?: number }): ReactElement {
  return <Image source={mark} accessibilityLabel="" style={{ width: side, height: side }} />;
}
