export const money = {
  amount: 'Valor',
  paymentMethod: 'Forma de pagamento',
  methods: { cash: 'Dinheiro', pix: 'PIX', debit: 'Débito', credit: 'Crédito' },
  errors: {
    empty: 'Digite o valor.',
    zero: 'O valor precisa ser maior que zero.',
    negative: 'O valor não pode ser negativo.',
    tooManyDecimals: 'Use no máximo dois dígitos nos centavos, como 1.234,50.',
    tooLarge: 'O valor máximo é {{max}}.',
    malformed: 'Use só números, com vírgula nos centavos, como 40,50.',
  },
};
