export const settings = {
  title: 'Ajustes',
  sections: {
    business: 'Seu negócio',
    modules: 'Módulos',
    alerts: 'Chamadas e avisos',
    device: 'Neste aparelho',
    account: 'Conta',
  },
  profile: {
    title: 'Dados do negócio',
    hint: 'Nome, cor, logo e fuso horário',
  },
  modules: {
    agenda: {
      label: 'Agenda',
      hint: 'Horários marcados pelo link ou no balcão',
    },
    register: {
      label: 'Caixa',
      hint: 'Pagamentos, sangria e fechamento do dia',
    },
    expenses: {
      label: 'Despesas',
      hint: 'Contas do mês e quanto sobra',
    },
  },
  voice: {
    label: 'Chamar por voz',
    hint: 'Fala a senha, o nome e o ponto de atendimento',
  },
  nearTurn: {
    label: 'Aviso de vez chegando',
    option_zero: 'Quando o cliente for o próximo',
    option_one: 'Com {{count}} pessoa na frente',
    option_other: 'Com {{count}} pessoas na frente',
  },
  joinSound: {
    label: 'Som de entrada',
    hint: 'Toca quando alguém entra na fila',
  },
  joinerName: {
    label: 'Falar quem entrou',
    hint: 'Fala o nome de quem entra na fila',
  },
  theme: {
    label: 'Tema',
    system: 'Igual ao do aparelho',
    light: 'Claro',
    dark: 'Escuro',
  },
  language: {
    label: 'Idioma',
    system: 'Igual ao do aparelho',
    'pt-BR': 'Português (Brasil)',
    en: 'English',
  },
  password: {
    title: 'Alterar senha de acesso',
    current: 'Senha atual',
    otherDevices: 'Seus outros aparelhos vão pedir a nova senha.',
  },
  signOut: {
    title: 'Sair da conta?',
    message: 'Para voltar, você vai precisar do e-mail, da senha e de internet.',
    confirm: 'Sair',
    anyway: 'Sair mesmo assim',
    unsent_one:
      '{{count}} lançamento ainda não foi enviado. Ele fica neste aparelho até você entrar de novo.',
    unsent_other:
      '{{count}} lançamentos ainda não foram enviados. Eles ficam neste aparelho até você entrar de novo.',
  },
  deleteAccount: {
    label: 'Excluir conta',
    title: 'Excluir sua conta?',
    ownerMessage:
      'Isto apaga {{businessName}} para sempre: filas, agenda, caixa, despesas e histórico. A equipe perde o acesso e os QR codes param de funcionar. Não dá para desfazer.',
    attendantMessage:
      'Você sai de {{businessName}} e sua conta é apagada. Os atendimentos que você fez ficam no histórico do negócio. Não dá para desfazer.',
    activeSubscription:
      'Se você assinou pela loja de aplicativos, cancele lá também para parar a cobrança.',
    confirm: 'Excluir para sempre',
    done: 'Conta excluída',
  },
};
