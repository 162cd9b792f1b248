export const csvExport = {
  title: 'Exportar o mês',
  hint: 'Planilhas CSV para o Excel',
  takings: { label: 'Entradas', hint: 'Cada serviço cobrado', fileName: 'entradas' },
  cashMoves: {
    label: 'Sangrias e vales',
    hint: 'O que saiu da gaveta',
    fileName: 'sangrias-e-vales',
  },
  expenses: { label: 'Despesas', hint: 'As que vencem no mês', fileName: 'despesas' },
  tickets: { label: 'Senhas', hint: 'Horários, espera e situação', fileName: 'senhas' },
};
