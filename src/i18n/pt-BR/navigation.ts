export const navigation = {
  board: 'Atendimento',
};
