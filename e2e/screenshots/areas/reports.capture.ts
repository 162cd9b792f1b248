import { csvExport, expenses, navigation } from '../../../src/i18n/pt-BR';
import { LONG_NAMES } from '../sampleData';
import { defineArea, MAIN_STATES } from '../scenes';
import { openDrawerItem } from '../steps';

const openExpenses = openDrawerItem(navigation.expenses);
const openExpense = [...openExpenses, LONG_NAMES.expenses[0]!];

defineArea('reports', {
  expenses: { ...MAIN_STATES, steps: openExpenses, dataUrl: /\/(expenses|month-summary)$/ },
  'add-expense': { device: 'tallPhone', steps: [...openExpenses, expenses.add] },
  'edit-expense': { steps: openExpense },
  'delete-expense-sheet': { steps: [...openExpense, expenses.deletion.labels.expense] },
  'instalment-sheet': { steps: [...openExpenses, LONG_NAMES.expenses[2]!] },
  'attendant-totals-sheet': { steps: [...openExpenses, expenses.attendants.title] },
  'export-sheet': { steps: [...openExpenses, csvExport.title] },
  statistics: {
    ...MAIN_STATES,
    device: 'tallPhone',
    steps: openDrawerItem(navigation.statistics),
    dataUrl: /\/stats/,
  },
});
