import type { ReactElement } from 'react';
import { labelOf } from '@/lib/format';
import { Chip, ChipRow } from './chip';

interface Props<Value> {
  values: readonly Value[];
  /** Undefined is "All". */
  value: Value | undefined;
  onChange(value: Value | undefined): void;
}

/** A row that narrows a list to one value of an enum. Pressing the chosen one again lets go of it. */
export function FilterChips<Value extends string>({ values, value, onChange }: Props<Value>): ReactElement {
  return (
    <ChipRow>
      <Chip label="All" selected={value === undefined} onPress={() => onChange(undefined)} />
      {values.map((option) => (
        <Chip
          key={option}
          label={labelOf(option)}
          selected={option === value}
          onPress={() => onChange(option === value ? undefined : option)}
        />
      ))}
    </ChipRow>
  );
}
