export const register = {
  title: 'Caixa',
  more: 'Mais opções',
  states: {
    open: 'Aberto',
    closed: 'Fechado',
  },
  expected: {
    open: 'Deve ter na gaveta',
    closed: 'Devia ter na gaveta',
  },
  formula: {
    float: 'Troco\u00a0{{amount}}',
    cash: '+ dinheiro\u00a0{{amount}}',
    withdrawals: '− sangria\u00a0{{amount}}',
    advances: '− vale\u00a0{{amount}}',
  },
  takings: 'Entrou no caixa',
  counted: 'Contado',
  difference: {
    label: 'Diferença',
    none: 'O caixa bateu',
    short: 'Falta de {{amount}}',
    over: 'Sobra de {{amount}}',
  },
  editedAfterClosing: 'Editado depois do fechamento',
  pendingChanges_one: 'Os totais ainda não incluem {{count}} lançamento que aguarda envio.',
  pendingChanges_other: 'Os totais ainda não incluem {{count}} lançamentos que aguardam envio.',
  unclosed: 'O caixa de {{date}} ficou aberto. Toque para contar e fechar.',
  sections: {
    movements: 'Movimentos',
    edits: 'Alterações',
  },
  badges: {
    edited: 'editado',
    pending: 'a enviar',
  },
  subjects: {
    openingFloat: 'Troco inicial',
    countedAmount: 'Valor contado',
    cashMove: 'Saída de dinheiro',
    withdrawal: 'Sangria',
    advance: 'Vale',
  },
  empty: {
    title: 'O caixa de hoje não foi aberto',
    message: 'Abra com o troco inicial para acompanhar o que entra e o que deve ter na gaveta.',
  },
  opening: {
    action: 'Abrir caixa',
    another: 'Abrir novo caixa',
    submit: 'Abrir com este troco',
    message: 'Quanto há em dinheiro na gaveta para começar?',
    hint: 'Sem troco? Digite 0.',
    alreadyOpen: 'O caixa já estava aberto, com troco de {{amount}}',
  },
  closing: {
    action: 'Fechar caixa',
    expected: 'Deve ter {{amount}} na gaveta',
    hint: 'Conte só as notas e moedas da gaveta.',
    submit: 'Confirmar fechamento',
    blocked: 'Para fechar, é preciso ter conexão e todos os lançamentos enviados.',
    done: 'Caixa fechado',
  },
  cashMove: {
    type: 'Tipo',
    member: 'Para quem',
    note: 'Observação',
    recipient: 'para {{name}}',
    hints: {
      withdrawal: 'Dinheiro retirado da gaveta',
      advance: 'Adiantamento em dinheiro para a equipe',
    },
  },
  serviceRecord: {
    title: 'Editar pagamento',
    service: 'Serviço',
    servedBy: 'com {{name}}',
  },
  deletion: {
    message: 'Os totais serão recalculados e a exclusão fica registrada.',
    confirm: 'Excluir lançamento',
  },
  changes: {
    added: 'Lançamento: {{name}} · {{amount}}',
    edited: 'Alteração: {{name}} · {{amount}}',
    deleted: 'Exclusão: {{name}} · {{amount}}',
  },
  edits: {
    added: '{{authorName}} lançou {{name}}',
    edited: '{{authorName}} alterou {{name}}',
    deleted: '{{authorName}} excluiu {{name}}',
  },
  history: {
    title: 'Caixas anteriores',
    subtitle: 'Quanto entrou em cada um',
    loadMore: 'Ver mais',
    empty: {
      title: 'Nenhum caixa ainda',
      message: 'Cada caixa que você abrir fica guardado aqui.',
    },
  },
};
