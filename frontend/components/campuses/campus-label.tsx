import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { Icon } from '@/components/ui/icon';
import { Tap } from '@/components/ui/tap';
import { Text } from '@/components/ui/text';
import { useCampus } from '@/hooks/use-campuses';
import { useGo } from '@/hooks/use-go';
import { useMe } from '@/hooks/use-me';
import { campusName } from '@/lib/campus-name';
import { layout } from '@/styles/primitives';
import { colors, LARGE_TEXT, radii, space } from '@/styles/tokens';

function useCampusText(campusId: string): { name: string; own: boolean; spoken: string } {
  const campus = useCampus(campusId);
  const own = useMe().campusId === campusId;
  const name = campus ? campusName(campus) : 'Campus';
  return { name, own, spoken: own ? `${name}, your campus` : name };
}

/** "UNAM · Rundu Campus". The student's own campus is coral, with a house. For use inside something pressable. */
export function CampusTag({ campusId }: { campusId: string }): ReactElement {
  const { name, own } = useCampusText(campusId);
  return (
    <View style={[styles.tag, own && styles.own]}>
      {own && <Icon name="home" size="xs" color="tealDeep" />}
      <Text variant="tag" tone="teal" numberOfLines={LARGE_TEXT ? undefined : 1} style={layout.shrink}>
        {name}
      </Text>
    </View>
  );
}

/** The tag as a link to the campus's page. Its target reaches below it, so it takes no more room than it shows. */
export function CampusLabel({ campusId }: { campusId: string }): ReactElement {
  const go = useGo();
  const { spoken } = useCampusText(campusId);
  return (
    <Tap role="link" aria-label={spoken} onPress={() => go.navigate('Campus', { id: campusId })} style={styles.link}>
      <CampusTag campusId={campusId} />
    </Tap>
  );
}

const styles = StyleSheet.create({
  tag: {
    flexDirection: 'row',
    alignItems: 'center',
    alignSelf: 'flex-start',
    maxWidth: '100%',
    gap: space.xs,
    paddingHorizontal: space.sm,
    paddingVertical: space.xxs,
    borderRadius: radii.bubble,
    backgroundColor: colors.tag,
  },
  own: { backgroundColor: colors.coralTint },
  link: {
    alignSelf: 'flex-start',
    flexShrink: 1,
    maxWidth: '100%',
    paddingTop: space.xxs,
    paddingBottom: 22,
    marginBottom: -22,
    marginTop: 0,
  },
});
