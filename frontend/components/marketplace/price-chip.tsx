import { zodResolver } from '@hookform/resolvers/zod';
import { priceRange } from '@student-social/contract/listings';
import { formatAmount, formatPrice } from '@student-social/contract/money';
import { useState, type ReactElement } from 'react';
import { useForm } from 'react-hook-form';
import { ScrollView } from 'react-native';
import type { z } from 'zod';
import { Button } from '@/components/ui/button';
import { Chip } from '@/components/ui/chip';
import { FormField } from '@/components/ui/form-field';
import { Sheet } from '@/components/ui/sheet';
import { layout } from '@/styles/primitives';

export type PriceRange = z.output<typeof priceRange>;

interface Props {
  value: PriceRange;
  onChange(range: PriceRange): void;
}

function rangeName({ minPrice, maxPrice }: PriceRange): string | undefined {
  if (maxPrice === undefined) return minPrice ? `From ${formatPrice({ priceNad: minPrice })}` : undefined;
  if (minPrice) return `${formatPrice({ priceNad: minPrice })} – ${formatAmount(maxPrice)}`;
  return maxPrice === 0 ? 'Free' : `Up to ${formatPrice({ priceNad: maxPrice })}`;
}

function RangeForm({ value, onChange }: Props): ReactElement {
  const { control, handleSubmit } = useForm({
    resolver: zodResolver(priceRange),
    defaultValues: { minPrice: value.minPrice?.toString() ?? '', maxPrice: value.maxPrice?.toString() ?? '' },
  });
  const apply = (): void => void handleSubmit((range) => onChange(range))();
  const field = { control, inputMode: 'decimal', placeholder: 'N$', onSubmitEditing: apply } as const;
  return (
    <ScrollView keyboardShouldPersistTaps="handled" contentContainerStyle={layout.stack}>
      <FormField {...field} name="minPrice" label="Lowest price" />
      <FormField {...field} name="maxPrice" label="Highest price" hint="0 finds what is free" />
      <Button label="Apply" onPress={apply} />
      <Button kind="quiet" label="Any price" onPress={() => onChange({})} />
    </ScrollView>
  );
}

/** Names the price range, and opens a sheet to set it. */
export function PriceChip({ value, onChange }: Props): ReactElement {
  const [open, setOpen] = useState(false);
  const name = rangeName(value);

  function choose(range: PriceRange): void {
    setOpen(false);
    onChange(range);
  }
  return (
    <>
      <Chip icon="cash-outline" label={name ?? 'Price'} selected={name !== undefined} onPress={() => setOpen(true)} />
      <Sheet title="Price range" visible={open} onClose={() => setOpen(false)}>
        <RangeForm value={value} onChange={choose} />
      </Sheet>
    </>
  );
}
