import type { Campus } from '@student-social/contract/campuses';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { Button } from '@/components/ui/button';
import { Tag } from '@/components/ui/tag';
import { Text } from '@/components/ui/text';
import { usePostsThisWeek } from '@/hooks/use-campuses';
import { useGoToTab } from '@/hooks/use-go';
import { useMe } from '@/hooks/use-me';
import { counted } from '@/lib/format';
import { layout } from '@/styles/primitives';
import { space } from '@/styles/tokens';

/** The top of a campus's page: what and where it is, and the way to its events and listings. */
export function CampusCard({ campus }: { campus: Campus }): ReactElement {
  const goToTab = useGoToTab();
  const own = useMe().campusId === campus.id;
  const postsThisWeek = usePostsThisWeek();
  const place = { campusId: campus.id };

  return (
    <View style={[layout.card, layout.stack, styles.card]}>
      <View>
        <Text role="heading" aria-level={2} variant="heading" tone="teal">
          {campus.name}
        </Text>
        {campus.institution !== campus.name && <Text tone="muted">{campus.institution}</Text>}
      </View>
      <View style={[layout.wrap, styles.lines]}>
        {own && <Tag kind="accent" icon="home" label="Your campus" />}
        <Tag icon="location-outline" label={campus.town} />
        {postsThisWeek && <Tag label={`${counted(postsThisWeek[campus.id] ?? 0, 'post')} this week`} />}
      </View>
      <View style={[layout.wrap, styles.lines]}>
        <Button
          kind="outline"
          icon="calendar-outline"
          label="Events"
          onPress={() => goToTab('Events', place)}
          style={styles.link}
        />
        <Button
          kind="outline"
          icon="storefront-outline"
          label="Listings"
          onPress={() => goToTab('Marketplace', place)}
          style={styles.link}
        />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  card: { marginTop: space.xs },
  lines: { rowGap: space.sm },
  link: { flexGrow: 1 },
});
