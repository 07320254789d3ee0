import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { NotFoundView } from '@/app/navigation/not-found-screen';
import { Screen, ScrollBody } from '@/components/shell/screen';
import { Bone, Skeleton } from '@/components/ui/skeleton';
import { Loaded } from '@/components/ui/states';
import { SectionTitle, Text } from '@/components/ui/text';
import { LEGAL_PAGE_NAMES, LEGAL_PAGES } from '@/constants/legal';
import { useApi } from '@/hooks/use-api';
import type { ScreenProps } from '@/lib/screens';
import { layout } from '@/styles/primitives';
import { space } from '@/styles/tokens';

function OperatorContact(): ReactElement {
  return (
    <View style={[layout.card, styles.section]}>
      <SectionTitle>Contact</SectionTitle>
      <Loaded
        query={useApi('GET /operator')}
        skeleton={
          <Skeleton>
            <Bone width="70%" />
          </Skeleton>
        }
      >
        {({ contact }) => (
          <Text selectable>
            {contact === null
              ? "The operator of this service hasn't published contact details yet."
              : `Questions or requests go to the operator of this service: ${contact}`}
          </Text>
        )}
      </Loaded>
    </View>
  );
}

export function LegalView({ route }: ScreenProps<'Legal'>): ReactElement {
  if (!LEGAL_PAGE_NAMES.includes(route.params.page)) return <NotFoundView />;
  const { title, summary, sections } = LEGAL_PAGES[route.params.page];
  return (
    <Screen title={title}>
      {/* Focusable, so that a keyboard can scroll a page that has no controls. */}
      <ScrollBody narrow tabIndex={0}>
        <Text variant="strong">{summary}</Text>
        {sections.map(([heading, text]) => (
          <View key={heading} style={styles.section}>
            <SectionTitle>{heading}</SectionTitle>
            <Text>{text}</Text>
          </View>
        ))}
        <OperatorContact />
      </ScrollBody>
    </Screen>
  );
}

const styles = StyleSheet.create({ section: { gap: space.xs } });
