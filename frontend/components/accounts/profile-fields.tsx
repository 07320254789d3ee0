import { STUDY_YEARS, TEXT_LIMITS } from '@student-social/contract/limits';
import { matchesSearch } from '@student-social/contract/search';
import type { ReactElement, ReactNode } from 'react';
import { useController, useWatch } from 'react-hook-form';
import { View } from 'react-native';
import { CampusField } from '@/components/campuses/campus-field';
import { UploadProgress } from '@/components/media/upload-progress';
import { FootBar, ScrollBody } from '@/components/shell/screen';
import { Chip, ChipRow } from '@/components/ui/chip';
import { FormChoice, FormField } from '@/components/ui/form-field';
import { SectionTitle } from '@/components/ui/text';
import { STUDY_FIELDS } from '@/constants/study-fields';
import { useHandleCheck } from '@/hooks/use-handle-check';
import type { ProfileForm } from '@/hooks/use-profile-form';
import { AvatarPicker } from './avatar-picker';
import { SubmitButton } from './submit-button';

const MAX_SUGGESTIONS = 6;
const YEARS = Array.from({ length: STUDY_YEARS.max - STUDY_YEARS.min + 1 }, (_, index) => STUDY_YEARS.min + index).map(
  (value) => ({ value, label: String(value) }),
);

interface Bound {
  control: ProfileForm['form']['control'];
}

function HandleField({ control, current }: Bound & { current: string | null }): ReactElement {
  const check = useHandleCheck(useWatch({ control, name: 'handle' }), current);
  return (
    <FormField control={control} name="handle" label="Handle" autoCapitalize="none" autoCorrect={false} {...check} />
  );
}

function CampusChoice({ control }: Bound): ReactElement {
  const {
    field: { value, onChange },
    fieldState,
  } = useController({ control, name: 'campusId' });
  return <CampusField value={value || undefined} onChange={onChange} error={fieldState.error?.message} />;
}

function StudyField({ control, onSuggestion }: Bound & { onSuggestion(field: string): void }): ReactElement {
  const typed = useWatch({ control, name: 'studyField' });
  const suggestions = STUDY_FIELDS.includes(typed) ? [] : STUDY_FIELDS.filter((field) => matchesSearch(field, typed));
  return (
    <View>
      <FormField control={control} name="studyField" label="Study field" autoCapitalize="words" />
      <ChipRow>
        {suggestions.slice(0, MAX_SUGGESTIONS).map((field) => (
          <Chip key={field} label={field} onPress={() => onSuggestion(field)} />
        ))}
      </ChipRow>
    </View>
  );
}

/** The body and Save button of Profile setup and Edit profile. `children` come first. */
export function ProfileFields({ profile, children }: { profile: ProfileForm; children?: ReactNode }): ReactElement {
  const { form, submit, me, uploads } = profile;
  const { control } = form;
  return (
    <>
      <ScrollBody narrow>
        {children}
        <AvatarPicker profile={profile} />
        <FormField
          control={control}
          name="displayName"
          label="Display name"
          limit={TEXT_LIMITS.displayName.max}
          autoComplete="name"
          autoCapitalize="words"
          autoCorrect={false}
          enterKeyHint="next"
          onSubmitEditing={() => form.setFocus('handle')}
        />
        <HandleField control={control} current={me.handle} />
        <SectionTitle>Your studies</SectionTitle>
        <CampusChoice control={control} />
        <StudyField
          control={control}
          onSuggestion={(field) => form.setValue('studyField', field, { shouldDirty: true, shouldValidate: true })}
        />
        <FormChoice control={control} name="year" label="Year" options={YEARS} />
        <SectionTitle>About you</SectionTitle>
        <FormField control={control} name="bio" label="Bio" hint="Optional" limit={TEXT_LIMITS.bio.max} multiline />
      </ScrollBody>
      <FootBar narrow>
        <UploadProgress uploads={uploads} />
        <SubmitButton form={form} submit={submit} label="Save" pointToFields />
      </FootBar>
    </>
  );
}
