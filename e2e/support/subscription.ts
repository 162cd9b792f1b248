import type { Owner } from './accounts';
import { runManagementCommand } from './management';

/** Ends the trial. Open streams find out at the business's next change. */
export async function expireTrial({ business }: Owner): Promise<void> {
  await runManagementCommand(
    'shell',
    '--command',
    `Business.objects.filter(id="${business.id}").update(trial_ends_at="2000-01-01T00:00Z")`,
  );
}
