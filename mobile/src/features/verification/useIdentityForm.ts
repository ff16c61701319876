import {
  birthDateProblem,
  fromLocalDate,
  IDENTITY_IMAGES,
  identityDetailsSchema,
  verificationRoutes,
  type MyVerification,
} from '@movematch/domain';
import { useEffect } from 'react';
import { useFormState, type Control } from 'react-hook-form';
import { z } from 'zod';
import { storeRead, useAction } from '@/api';
import { useAskBeforeLeaving, useSchemaForm, useSubmission, type Submission } from '@/forms';
import { i18n } from '@/i18n';
import { useObserved } from '@/lib';
import { discardPhoto, isPicking } from '@/photos';
import { recoveredPhotos } from './recoveredPhotos';

const formSchema = identityDetailsSchema.extend({
  dob: z
    .string()
    .min(1, i18n.t('verification.dobMissing'))
    .pipe(identityDetailsSchema.shape.dob)
    .superRefine((dob, context) => {
      const problem = birthDateProblem(dob, fromLocalDate(new Date()));
      if (problem) context.addIssue(problem);
    }),
  idImage: z.string().min(1, i18n.t('verification.idImage.missing')),
  selfie: z.string().min(1, i18n.t('verification.selfie.missing')),
});

export type IdentityControl = Control<z.input<typeof formSchema>, unknown, unknown>;

/** ID details are never drafted to the device, so leaving asks first, and the photos go with the form. */
export function useIdentityForm(previous?: MyVerification): { control: IdentityControl; submission: Submission } {
  const defaults = { legalName: previous?.legalName ?? '', dob: previous?.dob ?? '', idImage: '', selfie: '' };
  const form = useSchemaForm(formSchema, defaults);
  const send = useAction(verificationRoutes.submit, {
    refreshes: ['account', 'matches'],
    onSuccess: (mine) => storeRead(verificationRoutes.mine, {}, mine),
  });
  const submission = useSubmission(form, ({ idImage, selfie, ...body }) =>
    send.mutateAsync({ body, files: { idImage, selfie } }),
  );

  const { isDirty } = useFormState({ control: form.control });
  useAskBeforeLeaving(isDirty, submission, i18n.t('verification.leave', { returnObjects: true }));
  const { getValues, setValue } = form;
  useEffect(
    () => () => {
      // A form that Android closes behind the camera will be back for them.
      if (!isPicking()) getValues(IDENTITY_IMAGES).filter(Boolean).forEach(discardPhoto);
    },
    [getValues],
  );
  const recovered = useObserved(recoveredPhotos);
  useEffect(() => {
    if (!recovered) return;
    for (const image of IDENTITY_IMAGES) setValue(image, recovered[image] ?? '', { shouldDirty: true });
    recoveredPhotos.set(null);
  }, [recovered, setValue]);

  return { control: form.control, submission };
}
