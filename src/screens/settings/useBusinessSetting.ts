import { useState } from 'react';

import type { Schemas } from '../../../common/api/types';
import { useUpdateBusinessMutation } from '../../api/business';
import { showErrorToast } from '../../components/showErrorToast';

export type BusinessChanges = Schemas['PatchedBusinessUpdateRequest'];

/** Props for a control that saves at once. It shows the chosen value until the server answers. */
export function useBusinessSetting<Value>(
  savedValue: Value,
  buildChanges: (value: Value) => BusinessChanges,
) {
  const [updateBusiness] = useUpdateBusinessMutation();
  const [pendingChoice, setPendingChoice] = useState<{ value: Value } | null>(null);

  async function saveValue(value: Value): Promise<void> {
    const choice = { value };
    setPendingChoice(choice);
    await updateBusiness(buildChanges(value)).unwrap().catch(showErrorToast);
    setPendingChoice((latestChoice) => (latestChoice === choice ? null : latestChoice));
  }

  return { value: pendingChoice ? pendingChoice.value : savedValue, onChange: saveValue };
}
