import { changeRegisterWrite, type RegisterChange } from '../../api/register';
import { useOutboxWrite } from '../../features/outbox';
import { showSavedToast } from '../../features/outbox/showSavedToast';

/** Returns a function that submits a change, calls `onSaved`, and confirms with `title`. */
export function useRegisterChange(onSaved: () => void) {
  const submitChange = useOutboxWrite(changeRegisterWrite);
  return async (change: RegisterChange, title: string): Promise<void> => {
    const outcome = await submitChange(change, title);
    onSaved();
    showSavedToast(outcome, () => title);
  };
}
