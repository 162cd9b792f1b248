export const subscription = {
  title: 'Assinatura',
  status: {
    trial_one: 'Teste grátis: último dia',
    trial_other: 'Teste grátis: faltam {{count}} dias',
    active: 'Ativa até {{date}}',
    expired: 'Sem assinatura ativa',
  },
  message: {
    trial: 'Tudo liberado durante o teste. Depois, o atendimento no balcão continua grátis.',
    active: 'Sua fila está no ar. Obrigado por usar o Chamaê!',
    expired:
      'O link, o QR code e o painel estão pausados. O balcão continua funcionando, e nada foi apagado.',
  },
  included: 'A assinatura libera',
  benefits: {
    link: {
      label: 'Link e QR code',
      hint: 'O cliente entra na fila pelo celular',
    },
    notices: {
      label: 'Avisos no celular',
      hint: 'O cliente sai e volta na hora certa',
    },
    displays: {
      label: 'Painel na TV e totem',
      hint: 'Chamadas na tela e por voz',
    },
    booking: {
      label: 'Agendamento pelo link',
      hint: 'O cliente escolhe um horário livre',
    },
  },
  purchase: 'Assinar',
  restore: 'Restaurar compra',
  activated: 'Assinatura ativada',
  unavailable:
    'A compra pelo aplicativo não está disponível. Para assinar, fale com quem fornece o Chamaê para você.',
  askOwner: 'Peça ao responsável pelo negócio para assinar.',
  notice: {
    trial_one: 'Último dia do teste grátis. Toque para assinar.',
    trial_other: 'Seu teste grátis termina em {{count}} dias. Toque para assinar.',
    expired: 'O link e o painel estão pausados. Toque para assinar.',
  },
  errors: {
    store: 'A loja não respondeu. Tente de novo.',
    nothingToRestore: 'Não há assinatura ativa nesta conta da loja.',
    report:
      'A loja confirmou a compra, mas não conseguimos ativá-la. Toque em Restaurar compra: você não paga de novo.',
  },
};
