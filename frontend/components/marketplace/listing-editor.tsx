import { LISTING_CATEGORIES, LISTING_CONDITIONS } from '@student-social/contract/enums';
import { LISTING_PHOTOS, TEXT_LIMITS } from '@student-social/contract/limits';
import { typedPrice } from '@student-social/contract/listings';
import { formatPrice } from '@student-social/contract/money';
import type { ReactElement } from 'react';
import { useController, useWatch, type Control } from 'react-hook-form';
import { View } from 'react-native';
import { PhotoField } from '@/components/media/photo-field';
import { DraftFrame } from '@/components/shell/draft-frame';
import { DateTimeInput } from '@/components/ui/date-time-input';
import { FieldFrame } from '@/components/ui/field';
import { FormChoice, FormField } from '@/components/ui/form-field';
import { IconButton } from '@/components/ui/icon-button';
import { SwitchRow } from '@/components/ui/list-row';
import { SectionTitle } from '@/components/ui/text';
import { useListingForm, type ListingSource } from '@/hooks/use-listing-form';
import { choicesOf } from '@/lib/format';
import type { ListingOutput, ListingValues } from '@/lib/listing-form';
import { layout } from '@/styles/primitives';

interface FieldsProps {
  control: Control<ListingValues, unknown, ListingOutput>;
}

/** Says how the price was read, so that a slip shows before it is published. */
function PriceField({ control }: FieldsProps): ReactElement {
  const [typed, category, monthly] = useWatch({ control, name: ['priceNad', 'category', 'isMonthlyRent'] });
  const { data: priceNad } = typedPrice.safeParse(typed);
  const isMonthlyRent = category === 'rooms' && monthly;
  return (
    <FormField
      control={control}
      name="priceNad"
      label="Price"
      placeholder="N$"
      inputMode="decimal"
      hint={
        priceNad === undefined
          ? 'In Namibian dollars. 0 means free'
          : `Shows as ${formatPrice({ priceNad, isMonthlyRent })}`
      }
    />
  );
}

function RoomFields({ control }: FieldsProps): ReactElement {
  const { field: monthly } = useController({ control, name: 'isMonthlyRent' });
  const { field: day, fieldState } = useController({ control, name: 'availableFrom' });
  return (
    <View>
      <SwitchRow
        label="Monthly rent"
        detail="The price is per month"
        value={monthly.value === true}
        onChange={monthly.onChange}
      />
      <FieldFrame
        label="Available from"
        hint="Leave it empty if the room is available now"
        error={fieldState.error?.message}
      >
        <View style={layout.row}>
          <DateTimeInput
            mode="date"
            label="Available from"
            value={day.value}
            onChange={day.onChange}
            invalid={fieldState.invalid}
          />
          {day.value !== '' && <IconButton icon="close" label="Clear the date" onPress={() => day.onChange('')} />}
        </View>
      </FieldFrame>
    </View>
  );
}

export function ListingEditor({ onRestart, ...source }: ListingSource & { onRestart(): void }): ReactElement {
  const { draft, uploads, discard } = useListingForm(source);
  const { control } = draft.form;
  const [category, photos] = useWatch({ control, name: ['category', 'photos'] });
  const { max } = LISTING_PHOTOS;

  return (
    <DraftFrame
      draft={draft}
      uploads={uploads}
      submitLabel={source.editing ? 'Save listing' : 'Publish listing'}
      onDiscard={() => {
        discard();
        onRestart();
      }}
    >
      <SectionTitle>What are you selling?</SectionTitle>
      <PhotoField
        control={control}
        name="photos"
        label="Photos"
        addLabel="Add photos"
        hint={photos.length < max ? `Up to ${max}. The first is the cover` : `A listing can have at most ${max} photos`}
        max={max}
        uploads={uploads}
      />
      <FormField control={control} name="title" label="Title" limit={TEXT_LIMITS.listingTitle.max} />
      <FormChoice control={control} name="category" label="Category" options={choicesOf(LISTING_CATEGORIES)} />
      <SectionTitle>Price and details</SectionTitle>
      <PriceField control={control} />
      {category === 'rooms' && <RoomFields control={control} />}
      <FormChoice control={control} name="condition" label="Condition" options={choicesOf(LISTING_CONDITIONS)} />
      <FormField
        control={control}
        name="description"
        label="Description"
        multiline
        placeholder="Any marks or faults, and where you can meet"
        limit={TEXT_LIMITS.listingDescription.max}
      />
    </DraftFrame>
  );
}
