export const navigation = {
  board: 'Atendimento',
  expenses: 'Despesas',
  statistics: 'Estatísticas',
};
