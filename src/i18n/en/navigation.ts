import type { navigation as source } from '../pt-BR/navigation';
import type { Translation } from '../types';

export const navigation: Translation<typeof source> = {
  board: 'Queue board',
  expenses: 'Expenses',
  statistics: 'Statistics',
};
