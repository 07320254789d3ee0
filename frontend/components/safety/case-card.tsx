import type { Person } from '@student-social/contract/common';
import type { Evidence, ReportCase } from '@student-social/contract/safety';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { MediaGallery } from '@/components/media/media-gallery';
import { FoldedText } from '@/components/posts/folded-text';
import { Age } from '@/components/ui/age';
import { Button } from '@/components/ui/button';
import { Tag } from '@/components/ui/tag';
import { Text } from '@/components/ui/text';
import { resolveCase } from '@/hooks/use-moderation';
import { counted, labelOf } from '@/lib/format';
import { layout } from '@/styles/primitives';
import { borders, colors, space } from '@/styles/tokens';

export function nameOf(person: Person | null): string {
  return person ? `${person.displayName} (@${person.handle})` : 'Deleted user';
}

function Preview({ id, evidence }: { id: string; evidence: Evidence }): ReactElement {
  return (
    <View style={[layout.stack, styles.quote]}>
      {evidence.text !== '' && <FoldedText id={id} text={evidence.text} />}
      {evidence.media.length > 0 && <MediaGallery media={evidence.media} />}
    </View>
  );
}

export function CaseCard({ item }: { item: ReportCase }): ReactElement {
  return (
    <View testID="report-case" style={[layout.card, layout.stack]}>
      <View style={layout.wrap}>
        <Tag kind="solid" label={item.targetType === 'user' ? 'Profile' : labelOf(item.targetType)} />
        <Tag kind="accent" label={counted(item.reportCount, 'report')} />
      </View>
      <Text variant="strong">{nameOf(item.author)}</Text>
      <Preview id={item.id} evidence={item.preview} />

      {item.reports.map((report) => (
        <View key={report.id} style={styles.report}>
          <Text variant="caption" tone="muted">
            <Text variant="label" tone="teal">
              {labelOf(report.reason)}
            </Text>
            {` · ${nameOf(report.reporter)} · `}
            <Age time={report.createdAt} />
          </Text>
          {report.note !== null && <Text>{report.note}</Text>}
          {/* It was edited between the first report and this one. */}
          {JSON.stringify(report.preview) !== JSON.stringify(item.preview) && (
            <Preview id={report.id} evidence={report.preview} />
          )}
        </View>
      ))}

      <View style={[layout.wrap, styles.actions]}>
        <Button
          kind="outline"
          label="Dismiss"
          onPress={() => void resolveCase(item, 'dismiss')}
          style={styles.action}
        />
        {item.targetType !== 'user' && (
          <Button label="Hide" onPress={() => void resolveCase(item, 'hide')} style={styles.action} />
        )}
        <Button kind="danger" label="Suspend" onPress={() => void resolveCase(item, 'suspend')} style={styles.action} />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  quote: { paddingLeft: space.md, borderLeftWidth: 3, borderColor: colors.coral },
  report: { gap: space.xs },
  actions: { rowGap: space.sm, paddingTop: space.md, borderTopWidth: borders.thin, borderColor: colors.rule },
  action: { flexGrow: 1 },
});
