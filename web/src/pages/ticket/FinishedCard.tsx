import { Armchair, CalendarX, CircleCheck, DoorOpen, UserX } from 'lucide-preact';
import { LinkButton } from '../../components/Button';
import { StatusCard } from '../../components/StatusCard';
import { messages } from './messages';

const APPEARANCES = {
  inService: { icon: Armchair, tone: 'success' },
  done: { icon: CircleCheck, tone: 'success' },
  noShow: { icon: UserX, tone: 'warning' },
  gaveUp: { icon: DoorOpen, tone: 'neutral' },
  cancelled: { icon: CalendarX, tone: 'neutral' },
} as const;

interface FinishedCardProps {
  state: keyof typeof APPEARANCES;
  code: string;
  slug: string;
}

/** The ticket after its wait has ended. */
export function FinishedCard({ state, code, slug }: FinishedCardProps) {
  return (
    <StatusCard {...APPEARANCES[state]} {...messages.states[state]} caption={messages.code(code)}>
      {state !== 'inService' && (
        <LinkButton href={`/q/${slug}?add`} variant={state === 'done' ? 'secondary' : 'primary'}>
          {messages.joinAgain}
        </LinkButton>
      )}
    </StatusCard>
  );
}
