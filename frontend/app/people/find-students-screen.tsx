import { TEXT_LIMITS } from '@student-social/contract/limits';
import { searchWords } from '@student-social/contract/search';
import { useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { PlaceChip } from '@/components/campuses/place-sheet';
import { StudentList } from '@/components/people/student-list';
import { SuggestedStudents } from '@/components/people/suggested-students';
import { Screen } from '@/components/shell/screen';
import { Button } from '@/components/ui/button';
import { ChipRow } from '@/components/ui/chip';
import { SearchBox } from '@/components/ui/field';
import { EmptyState } from '@/components/ui/states';
import { useDebounced } from '@/hooks/use-debounced';
import { useColumn } from '@/hooks/use-layout';
import { EVERYWHERE, placeKey } from '@/lib/places';
import { space } from '@/styles/tokens';

export function FindStudentsView(): ReactElement {
  const { gutter } = useColumn();
  const [typed, setTyped] = useState('');
  const [place, setPlace] = useState(EVERYWHERE);
  const settled = useDebounced(typed.trim());
  const q = searchWords(settled).length > 0 ? settled : undefined;

  const noMatch = (
    <EmptyState icon="search" title="No students match" message="Try the start of a name, a handle or a study field.">
      {placeKey(place) !== '' && (
        <Button kind="outline" label="Search all campuses" onPress={() => setPlace(EVERYWHERE)} />
      )}
    </EmptyState>
  );

  return (
    <Screen title="Find students">
      <View style={[styles.controls, { paddingHorizontal: gutter }]}>
        <SearchBox
          label="Search students"
          placeholder="Name, handle or study field"
          maxLength={TEXT_LIMITS.search.max}
          value={typed}
          onChangeText={setTyped}
        />
        <ChipRow>
          <PlaceChip value={place} onChange={setPlace} />
        </ChipRow>
      </View>
      {q || placeKey(place) ? (
        // A new search starts at the top.
        <StudentList key={`${placeKey(place)} ${q}`} query={{ ...place, q }} empty={noMatch} />
      ) : (
        <SuggestedStudents />
      )}
    </Screen>
  );
}

const styles = StyleSheet.create({ controls: { gap: space.xs, paddingTop: space.md } });
