import { StyleSheet } from 'react-native';
import { borders, colors, radii, space } from './tokens';

export const layout = StyleSheet.create({
  fill: { flex: 1, minWidth: 0 },
  row: { flexDirection: 'row', alignItems: 'center', gap: space.sm },
  wrap: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', columnGap: space.sm },
  stack: { gap: space.md },
  centre: { alignItems: 'center', justifyContent: 'center' },
  grow: { flexGrow: 1, maxWidth: '100%' },
  /** Buttons that `grow` side by side, or stack when large text leaves no room. */
  buttons: { flexDirection: 'row', flexWrap: 'wrap', gap: space.sm },
  shrink: { flexShrink: 1, minWidth: 0 },
  card: {
    backgroundColor: colors.surface,
    borderColor: colors.outline,
    borderWidth: borders.thin,
    borderRadius: radii.card,
    padding: space.lg,
  },
});
