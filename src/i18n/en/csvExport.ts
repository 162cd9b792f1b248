import type { csvExport as source } from '../pt-BR/csvExport';
import type { Translation } from '../types';

export const csvExport: Translation<typeof source> = {
  title: 'Export the month',
  hint: 'CSV spreadsheets that open in Excel',
  takings: { label: 'Takings', hint: 'Every service charged', fileName: 'takings' },
  cashMoves: {
    label: 'Withdrawals and advances',
    hint: 'What left the drawer',
    fileName: 'cash-moves',
  },
  expenses: { label: 'Expenses', hint: 'Those due in the month', fileName: 'expenses' },
  tickets: { label: 'Tickets', hint: 'Times, wait and outcome', fileName: 'tickets' },
};
