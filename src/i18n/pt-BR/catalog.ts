export const catalog = {
  title: 'Filas e serviços',
  name: 'Nome',
  deleteTitle: 'Excluir {{name}}?',
  queues: {
    tab: 'Filas',
    create: 'Nova fila',
    edit: 'Editar fila',
    delete: 'Excluir fila',
    empty: 'Nenhuma fila ainda',
    placeholder: 'Ex.: Corte',
    description:
      'Cada fila tem sua letra e seu QR code. Toque no nome para trocá-lo: a letra e o QR code não mudam.',
    deleteMessage: 'O link e os cartazes desta fila param de funcionar. O histórico fica guardado.',
    codes: 'Senhas {{letter}}001, {{letter}}002…',
    moveUp: 'Subir {{name}}',
    moveDown: 'Descer {{name}}',
  },
  services: {
    tab: 'Serviços',
    create: 'Novo serviço',
    edit: 'Editar serviço',
    delete: 'Excluir serviço',
    empty: 'Nenhum serviço ainda',
    placeholder: 'Ex.: Corte e barba',
    description:
      'Cadastre o que você oferece: o preço vai para o caixa, e a duração, para a agenda e a previsão de espera.',
    deleteMessage: 'Ele sai da lista. Os pagamentos e horários já registrados não mudam.',
    price: 'Preço',
    duration: 'Duração em minutos',
    invalidDuration: 'Digite os minutos, de 1 a {{max}}.',
  },
  servicePoints: {
    tab: 'Pontos',
    create: 'Novo ponto de atendimento',
    edit: 'Editar ponto de atendimento',
    delete: 'Excluir ponto',
    empty: 'Nenhum ponto de atendimento',
    placeholder: 'Ex.: Cadeira 2',
    description:
      'Cadeira, guichê ou sala para onde o cliente vai quando é chamado. Cada atendente escolhe o seu no topo da tela Atendimento.',
    deleteMessage: 'Ninguém mais poderá chamar deste ponto. O histórico fica guardado.',
  },
};
