import { Children, Fragment, type ReactElement, type ReactNode } from 'react';
import { StyleSheet, Switch, View } from 'react-native';
import { layout } from '@/styles/primitives';
import { borders, colors, LARGE_TEXT, sizes, space } from '@/styles/tokens';
import { Icon, type IconName } from './icon';
import { Tap } from './tap';
import { SectionTitle, Text } from './text';

interface RowProps {
  label: string;
  icon?: IconName;
  detail?: string;
  danger?: boolean;
}

function RowText({ label, icon, detail, danger }: RowProps): ReactElement {
  return (
    <>
      {icon && <Icon name={icon} color={danger ? 'danger' : 'teal'} />}
      <View style={layout.fill}>
        <Text tone={danger ? 'danger' : 'text'}>{label}</Text>
        {detail !== undefined && (
          <Text variant="caption" tone="muted">
            {detail}
          </Text>
        )}
      </View>
    </>
  );
}

/** A row of a menu or of Settings. `trailing` replaces the chevron. */
export function ListRow({
  onPress,
  trailing,
  ...text
}: RowProps & { onPress(): void; trailing?: ReactNode }): ReactElement {
  return (
    <Tap onPress={onPress} style={styles.row}>
      <RowText {...text} />
      {trailing === undefined ? <Icon name="chevron-forward" size="sm" color="muted" /> : trailing}
    </Tap>
  );
}

export function SwitchRow({
  value,
  onChange,
  ...text
}: RowProps & { value: boolean; onChange(value: boolean): void }): ReactElement {
  // react-native-web colours the thumb of a switch that is on with a prop of its own.
  const thumb = { thumbColor: colors.surface, activeThumbColor: colors.coral };
  return (
    <View style={styles.row}>
      <RowText {...text} icon={LARGE_TEXT ? undefined : text.icon} />
      <Switch
        aria-label={text.label}
        value={value}
        onValueChange={onChange}
        trackColor={{ true: colors.tealTrack, false: colors.fieldBorder }}
        {...thumb}
      />
    </View>
  );
}

/** Rows on one white card, with rules between them. */
export function RowGroup({ title, children }: { title?: string; children: ReactNode }): ReactElement {
  return (
    <View style={styles.group}>
      {title !== undefined && <SectionTitle>{title}</SectionTitle>}
      <View style={[layout.card, styles.card]}>
        {Children.toArray(children).map((row, index) => (
          <Fragment key={index}>
            {index > 0 && <View style={styles.rule} />}
            {row}
          </Fragment>
        ))}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.md,
    minHeight: sizes.settingsRow,
    paddingVertical: space.sm,
  },
  group: { gap: space.sm },
  card: { paddingVertical: 0 },
  rule: { height: borders.thin, backgroundColor: colors.rule },
});
