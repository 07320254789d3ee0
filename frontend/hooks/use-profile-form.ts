import { profileInput, type Me } from '@student-social/contract/accounts';
import { useEffect, useState } from 'react';
import { useFormState } from 'react-hook-form';
import type { z } from 'zod';
import type { Attachment } from '@/lib/attachment';
import { callApi } from '@/services/http';
import { EMPTY_SETUP, useSetupDraftStore } from '@/stores/setup-draft';
import { useAccountActions } from './use-account-actions';
import { useAttachments, type Attachments } from './use-attachments';
import { useDiscardGuard } from './use-discard-guard';
import { useServerForm, type ServerForm } from './use-server-form';

const profileFields = profileInput.omit({ avatarPath: true });
type ProfileFields = z.output<typeof profileFields>;

/** A newly picked picture, `null` to remove the saved one, or `undefined` to keep it. */
type AvatarChange = Attachment | null | undefined;

export interface ProfileForm extends ServerForm<z.input<typeof profileFields>, ProfileFields> {
  me: Me;
  avatar: AvatarChange;
  uploads: Attachments;
  pickAvatar(): Promise<void>;
  removeAvatar(): void;
}

function savedValues(me: Me): Partial<ProfileFields> {
  return {
    displayName: me.displayName ?? '',
    handle: me.handle ?? '',
    campusId: me.campusId ?? '',
    studyField: me.studyField ?? '',
    year: me.year ?? undefined,
    bio: me.bio ?? '',
  };
}

/** The one form behind Profile setup, which keeps a draft, and Edit profile, which asks before it is left. */
export function useProfileForm(me: Me, onSaved?: () => void): ProfileForm {
  const { saveProfile } = useAccountActions();
  const uploads = useAttachments('avatar');
  const isSetup = !me.hasProfile;
  const [kept] = useState(() => (isSetup ? useSetupDraftStore.getState() : EMPTY_SETUP));
  const [avatar, setAvatar] = useState<AvatarChange>(kept.avatar ?? undefined);

  const { form, submit } = useServerForm<z.input<typeof profileFields>, ProfileFields>(
    profileFields,
    { ...savedValues(me), ...kept.fields },
    save,
  );
  const { isDirty, dirtyFields } = useFormState({ control: form.control });
  const { allowLeaving } = useDiscardGuard(!isSetup && (isDirty || avatar !== undefined));

  useEffect(() => {
    if (!isSetup) return;
    return form.subscribe({
      formState: { values: true },
      callback: ({ values }) => useSetupDraftStore.setState({ fields: { ...values } }),
    });
  }, [form, isSetup]);

  async function save(fields: ProfileFields): Promise<void> {
    const paths = avatar ? await uploads.upload([avatar]) : [avatar];
    if (paths === null) return;
    // Every field is sent, so those left alone take their newest value: another device may have changed them.
    const newest = isSetup ? [] : Object.entries(savedValues(await callApi('GET /me')));
    const leftAlone = newest.filter(([name]) => !dirtyFields[name as keyof ProfileFields]);
    await saveProfile({ ...fields, ...Object.fromEntries(leftAlone), avatarPath: paths[0] });
    if (avatar) uploads.discard([avatar]);
    if (isSetup) useSetupDraftStore.setState(EMPTY_SETUP);
    allowLeaving();
    onSaved?.();
  }

  function changeAvatar(next: AvatarChange): void {
    if (avatar) uploads.discard([avatar]);
    setAvatar(next);
    if (isSetup) useSetupDraftStore.setState({ avatar: next ?? null });
  }

  return {
    form,
    submit,
    me,
    avatar,
    uploads,
    async pickAvatar() {
      const [picked] = await uploads.pick({ max: 1 });
      if (picked) changeAvatar(picked);
    },
    removeAvatar: () => changeAvatar(me.avatarUrl ? null : undefined),
  };
}
