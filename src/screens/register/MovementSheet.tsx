import type { TeamMember } from '../../api/members';
import type { Service } from '../../api/services';
import { AmountCorrectionSheet } from './AmountCorrectionSheet';
import { CashMoveSheet } from './CashMoveSheet';
import type { Movement } from './movements';
import { ServiceRecordSheet } from './ServiceRecordSheet';

interface MovementSheetProps {
  registerId: string;
  movement: Movement;
  services: Service[];
  members: TeamMember[];
  onClose(): void;
}

/** The sheet that edits `movement`. */
export function MovementSheet({
  registerId,
  movement,
  services,
  members,
  onClose,
}: MovementSheetProps) {
  switch (movement.subject) {
    case 'serviceRecord':
      return <ServiceRecordSheet record={movement.record} services={services} onClose={onClose} />;
    case 'cashMove':
      return (
        <CashMoveSheet move={movement.move} isNew={false} members={members} onClose={onClose} />
      );
    default:
      return (
        <AmountCorrectionSheet
          registerId={registerId}
          subject={movement.subject}
          amountCents={movement.amountCents}
          onClose={onClose}
        />
      );
  }
}
