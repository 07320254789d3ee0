import type { Place } from '@student-social/contract/common';
import { useState, type ReactElement } from 'react';
import { FieldFrame, fieldStyles } from '@/components/ui/field';
import { Icon } from '@/components/ui/icon';
import { Sheet } from '@/components/ui/sheet';
import { Tap } from '@/components/ui/tap';
import { Text } from '@/components/ui/text';
import { useCampus, useCampuses } from '@/hooks/use-campuses';
import { campusName } from '@/lib/campus-name';
import { campusOption, placeOptions } from '@/lib/places';
import { layout } from '@/styles/primitives';
import { PlaceList, type PlaceSection } from './place-list';

interface Props {
  value: string | undefined;
  onChange(campusId: string): void;
  error?: string;
}

/** A form field labelled "Campus" that opens a searchable list of campuses. Works before there is a profile. */
export function CampusField({ value, onChange, error }: Props): ReactElement {
  const [open, setOpen] = useState(false);
  const campuses = useCampuses();
  const campus = useCampus(value);
  const name = campus && campusName(campus);

  const institutions = placeOptions(campuses).filter(({ kind }) => kind === 'institution');
  const others = campuses.filter((other) => !institutions.some((group) => group.campuses.includes(other)));
  const sections: PlaceSection[] = [
    ...institutions.map((group) => ({ title: group.detail, options: group.campuses.map(campusOption) })),
    { title: 'Not listed?', options: others.map(campusOption) },
  ];

  function choose({ campusId }: Place): void {
    setOpen(false);
    if (campusId) onChange(campusId);
  }

  return (
    <FieldFrame label="Campus" error={error}>
      <Tap
        aria-label={name ? `Campus: ${name}` : 'Campus'}
        onPress={() => setOpen(true)}
        style={[layout.row, fieldStyles.box, Boolean(error) && fieldStyles.invalid]}
      >
        <Text tone={name ? 'text' : 'muted'} style={layout.fill}>
          {name ?? 'Choose a campus'}
        </Text>
        <Icon name="chevron-down" color="muted" />
      </Tap>
      <Sheet title="Choose a campus" tall visible={open} onClose={() => setOpen(false)}>
        <PlaceList
          searchLabel="Search campuses"
          sections={sections}
          value={value ? { campusId: value } : undefined}
          advice='Try the town or the institution, or search for "Other".'
          onChoose={choose}
        />
      </Sheet>
    </FieldFrame>
  );
}
