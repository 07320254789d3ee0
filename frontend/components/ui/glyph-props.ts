import type Ionicons from '@expo/vector-icons/Ionicons';

export interface GlyphProps {
  name: keyof typeof Ionicons.glyphMap;
  side: number;
  color: string;
}
