import { zodResolver } from '@hookform/resolvers/zod';
import { useForm } from 'react-hook-form';
import { z } from 'zod';

import { DEFAULT_BRAND_COLOR } from '../../../common/palette';
import type { PickedImage } from '../../adapters';
import { useUpdateBusinessMutation } from '../../api/business';
import { toApiError } from '../../api/errors';
import { useDeleteLogoMutation, useUploadLogoMutation } from '../../api/logo';
import { queuesApi, useCreateQueueMutation, useUpdateQueueMutation } from '../../api/queues';
import {
  businessNameSchema,
  colorHexSchema,
  getDeviceTimeZone,
  queueNameSchema,
} from '../../components/business';
import { useSubmit } from '../../forms';
import { useAccount } from '../../hooks/useAccount';

const onboardingSchema = z.object({
  name: businessNameSchema,
  queueName: queueNameSchema,
  colorHex: colorHexSchema,
  logo: z.custom<PickedImage | null>(),
  timezone: z.string(),
});

/** A rejection handler that moves a request's field error to the form's field `fieldName`. */
function rethrowForField(fieldName: keyof z.infer<typeof onboardingSchema>) {
  return (error: unknown): never => {
    const apiError = toApiError(error);
    const [code] = Object.values(apiError.fieldErrors);
    throw code ? { ...apiError, fieldErrors: { [fieldName]: code } } : apiError;
  };
}

/** Every step can be repeated, so a submit that fails halfway is simply submitted again. */
export function useOnboardingForm() {
  const { business } = useAccount();
  const [getQueues] = queuesApi.useLazyGetQueuesQuery();
  const [createQueue] = useCreateQueueMutation();
  const [updateQueue] = useUpdateQueueMutation();
  const [uploadLogo] = useUploadLogoMutation();
  const [deleteLogo] = useDeleteLogoMutation();
  const [updateBusiness] = useUpdateBusinessMutation();
  const form = useForm({
    resolver: zodResolver(onboardingSchema),
    defaultValues: {
      name: '',
      queueName: '',
      colorHex: DEFAULT_BRAND_COLOR,
      logo: null,
      timezone: getDeviceTimeZone(),
    },
  });

  async function saveLogo(logo: PickedImage | null) {
    if (logo) {
      await uploadLogo({ imageBase64: logo.base64Content }).unwrap();
    } else if (business?.logoUrl) {
      await deleteLogo().unwrap();
    }
  }

  async function saveFirstQueue(name: string) {
    const [existingQueue] = await getQueues().unwrap();
    await (
      existingQueue ? updateQueue({ id: existingQueue.id, name }) : createQueue({ name })
    ).unwrap();
  }

  const submitForm = useSubmit(form, async ({ logo, queueName, ...businessValues }) => {
    await saveLogo(logo).catch(rethrowForField('logo'));
    await saveFirstQueue(queueName).catch(rethrowForField('queueName'));
    // A saved name ends onboarding, so it goes last.
    await updateBusiness(businessValues).unwrap();
  });

  return { form, submitForm };
}
