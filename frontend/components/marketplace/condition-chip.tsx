import { LISTING_CONDITIONS, type ListingCondition } from '@student-social/contract/enums';
import type { ReactElement } from 'react';
import { Chip } from '@/components/ui/chip';
import { labelOf } from '@/lib/format';
import { showMenu } from '@/stores/overlays';

interface Props {
  value: ListingCondition | undefined;
  onChange(condition: ListingCondition | undefined): void;
}

export function ConditionChip({ value, onChange }: Props): ReactElement {
  function open(): void {
    showMenu(
      'Condition',
      [undefined, ...LISTING_CONDITIONS].map((condition) => ({
        label: condition ? labelOf(condition) : 'Any condition',
        icon: condition === value ? 'radio-button-on' : 'radio-button-off',
        run: () => onChange(condition),
      })),
    );
  }
  return (
    <Chip
      icon="sparkles-outline"
      label={value ? labelOf(value) : 'Condition'}
      selected={value !== undefined}
      onPress={open}
    />
  );
}
