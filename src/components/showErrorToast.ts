import { getErrorMessage } from '../api/formErrors';
import { showToast } from './toast';

/** A rejection handler for an action that has no form or sheet to show its error in. */
export function showErrorToast(error: unknown): void {
  showToast({ title: getErrorMessage(error), tone: 'danger' });
}
