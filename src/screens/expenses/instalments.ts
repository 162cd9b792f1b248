import { addMonths } from '../../../common/months';

export const MAX_INSTALMENT_COUNT = 24;

export interface Instalment {
  instalmentNo: number;
  amountCents: number;
  dueDate: string;
}

/** Previews the server's split of a purchase that it has not received yet. */
export function planInstalments(totalCents: number, count: number, firstDue: string): Instalment[] {
  return Array.from({ length: count }, (_, index) => ({
    instalmentNo: index + 1,
    amountCents:
      getRegularInstalmentCents(totalCents, count) + (index === 0 ? totalCents % count : 0),
    dueDate: addMonths(firstDue, index),
  }));
}

/** The amount of every instalment but the first, which also takes the remainder. */
export function getRegularInstalmentCents(totalCents: number, count: number): number {
  return Math.floor(totalCents / count);
}
