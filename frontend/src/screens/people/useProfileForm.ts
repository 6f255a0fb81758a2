import { zodResolver } from '@hookform/resolvers/zod';
import { updateMe, type Me } from '@porescore/core/contract/account';
import { useForm } from 'react-hook-form';
import { z } from 'zod';
import { useMe } from '@/api/account';
import { useSaveProfile } from '@/api/community/people';
import type { DraftPhoto } from '@/api/community/photos';
import { showFailure } from '@/lib/formErrors';

const resolver = zodResolver(
  updateMe.body
    .pick({ handle: true, displayName: true, concerns: true })
    .required()
    .extend({ findable: z.boolean().optional(), avatar: z.custom<DraftPhoto | null>().optional() }),
);

/** The form of Profile setup and Edit profile. */
export function useProfileForm(onSaved: (me: Me) => void) {
  const { handle, displayName, concerns } = useMe();
  const form = useForm({
    resolver,
    defaultValues: {
      handle: handle ?? '',
      displayName: displayName ?? '',
      concerns,
      avatar: undefined,
    },
  });
  const save = useSaveProfile();
  const submit = form.handleSubmit((profile) => {
    if (save.isPending) return;
    save.mutateAsync(profile).then(onSaved, (error) => showFailure(form, error));
  });
  return { form, submit, isSaving: save.isPending };
}

export type ProfileForm = ReturnType<typeof useProfileForm>['form'];
