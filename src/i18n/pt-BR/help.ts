/** `$t(key)` quotes another area's label, so the guide follows a renamed button. */
export const help = {
  title: 'Ajuda',
  subtitle: 'Funciona mesmo sem internet',
  settingsHint: 'Guia com fotos e dúvidas comuns',
  search: 'Buscar na ajuda',
  searchPlaceholder: 'Ex.: TV, sangria, prioridade',
  guide: 'Guia de primeiros passos',
  commonQuestions: 'Dúvidas comuns',
  openArea: 'Abrir {{area}}',
  nextTopic: 'Próximo assunto',
  moduleOff: 'Este módulo está desligado. O responsável pode ligá-lo em $t(settings.title).',
  noResults: {
    title: 'Nada encontrado',
    message: 'Tente outra palavra, como "senha" ou "PIX".',
    action: 'Limpar busca',
  },
  privacy: {
    label: 'Aviso de privacidade',
    hint: 'O que guardamos dos seus clientes. Abre no navegador',
  },
  checklist: {
    title: 'Primeiros passos',
    progress: '{{doneCount}} de {{stepCount}} feitos',
    dismiss: 'Dispensar os primeiros passos',
    done: 'Feito',
    steps: {
      hours: 'Defina o horário',
      poster: 'Imprima o QR code',
      tv: 'Conecte uma TV',
      team: 'Convide a equipe',
    },
  },
  topics: {
    counter: {
      title: 'Atender no balcão',
      summary: 'Da senha ao fim do atendimento',
      photo: 'Tela de atendimento com uma senha chamada, a fila e o botão $t(board.callNext).',
      steps: [
        'No topo, escolha a fila e o seu ponto de atendimento.',
        'Para quem chega ao balcão, toque no botão $t(board.form.addTitle), no canto de baixo, e digite o nome.',
        'Toque em "$t(board.callNext)". Quando a pessoa vier, toque em "$t(board.actions.arrived)" e, no fim, em "$t(board.actions.finish)".',
        'Não veio? Abra as opções da senha e escolha "$t(board.actions.noshow)", "$t(board.actions.gaveup)" ou "$t(board.actions.skip)".',
      ],
    },
    sharing: {
      title: 'Divulgar a fila',
      summary: 'Cartaz na porta, link no WhatsApp',
      photo: 'QR code da fila Corte e o botão $t(share.printPoster).',
      steps: [
        'No menu, abra "$t(share.title)" e escolha a fila.',
        'Toque em "$t(share.printPoster)" e cole o cartaz na entrada.',
        'Envie o link pelo WhatsApp ou coloque no Instagram.',
      ],
    },
    customer: {
      title: 'O que o cliente vê',
      summary: 'A vez dele, ao vivo, no celular',
      photo: 'Página do cliente com a senha e o número de pessoas na frente.',
      steps: [
        'O cliente aponta a câmera para o QR code e digita o nome. Não precisa instalar nada.',
        'A página mostra a senha e quantas pessoas estão na frente.',
        'Se permitir os avisos, ele pode sair: o celular avisa quando a vez estiver chegando.',
      ],
    },
    displays: {
      title: 'Ligar a TV e o totem',
      summary: 'Chamadas na tela e por voz',
      photo: 'Painel na TV com a senha chamada, os próximos e o QR code da fila.',
      steps: [
        'O responsável abre "$t(display.title)", no menu, e toca em "$t(display.pairing.title)".',
        'No navegador da TV ou do tablet, abra o endereço que o app mostra.',
        'Digite no app o código de 8 letras que aparece na tela.',
        'Tem um aparelho sobrando com o app? Use "$t(display.thisDevice.tv)" ou "$t(display.thisDevice.station)". O totem dá a senha a quem chega sem celular.',
      ],
    },
    team: {
      title: 'Montar a equipe',
      summary: 'Cada um chama do próprio celular',
      photo: 'Tela da equipe com duas pessoas e o botão $t(team.invite.create).',
      steps: [
        'Em "$t(settings.title)", abra "$t(team.title)" e toque em "$t(team.invite.create)".',
        'Envie o código. A pessoa instala o app, toca em "$t(auth.signUp.title)" e digita o código.',
        'Em "$t(catalog.title)", crie um ponto de atendimento para cada cadeira, guichê ou sala.',
      ],
    },
    agenda: {
      title: 'Marcar horários',
      summary: 'Clientes fixos, almoço e folgas',
      photo: 'Agenda do dia com os horários marcados e o botão $t(agenda.newBooking).',
      steps: [
        'O responsável liga a agenda, define o horário de funcionamento e cadastra os serviços.',
        'Toque em "$t(agenda.newBooking)". Para um cliente fixo, escolha a frequência em "$t(agenda.recurrence.label)".',
        'Na hora marcada, o cliente passa à frente da fila.',
        'Para feriados e folgas, use "$t(agenda.blocked.block)": a fila e a agenda fecham nesse dia.',
      ],
    },
    register: {
      title: 'Abrir e fechar o caixa',
      summary: 'Quanto deve ter na gaveta',
      photo: 'Caixa aberto com o valor que deve ter na gaveta e o total por forma de pagamento.',
      steps: [
        'No começo do dia, toque em "$t(register.opening.action)" e informe o troco inicial.',
        'Ao finalizar um atendimento, escolha o serviço e a forma de pagamento.',
        'Tirou dinheiro da gaveta? Lance em "$t(register.subjects.withdrawal)" ou "$t(register.subjects.advance)".',
        'No fim do dia, toque em "$t(register.closing.action)" e digite o que contou. O app mostra a diferença.',
      ],
    },
    expenses: {
      title: 'Controlar as despesas',
      summary: 'O que entrou, saiu e sobrou no mês',
      photo: 'Despesas do mês com o saldo, o que entrou e o que saiu.',
      steps: [
        'Toque em "$t(expenses.add)" e diga se é do negócio ou pessoal.',
        'Comprou parcelado? Informe o total e as parcelas: cada uma cai no seu mês.',
        'No mês seguinte, "$t(expenses.copy.label)" traz o aluguel e as outras contas fixas.',
      ],
    },
    offline: {
      title: 'Quando a internet cai',
      summary: 'Nada do que você lança se perde',
      photo: 'Tela de atendimento com a faixa $t(outbox.offline) no topo.',
      steps: [
        'A faixa "$t(outbox.offline)" aparece, e a fila continua na tela como estava.',
        'Novas senhas, sangrias e despesas ficam salvas no aparelho. "$t(board.callNext)" espera a conexão.',
        'Quando a internet volta, tudo é enviado na ordem. Toque na faixa para ver o que falta enviar.',
      ],
    },
  },
  questions: {
    order: {
      question: 'Quem é chamado primeiro?',
      answer:
        'Quem tem horário marcado e já está na hora. Depois, quem tem prioridade, e então a fila comum, por ordem de chegada.',
    },
    mistake: {
      question: 'Chamei a senha errada. E agora?',
      answer:
        'Abra as opções da senha e toque em "$t(board.undoCall)". A pessoa volta para o mesmo lugar.',
    },
    notice: {
      question: 'Por que o cliente não recebeu o aviso?',
      answer:
        'Ele precisa permitir as notificações na página da senha. Sem isso, a página toca um som enquanto estiver aberta.',
    },
    pause: {
      question: 'Como parar de receber gente na fila?',
      answer:
        'Toque no ícone de link, ao lado das filas, e em "$t(board.queue.pause)". Quem já está na fila continua nela.',
    },
    names: {
      question: 'Dá para esconder os nomes na TV?',
      answer: 'Sim. O responsável liga "$t(display.privacy.codesOnly)" em "$t(display.title)".',
    },
    payment: {
      question: 'Lancei PIX, mas era dinheiro. Como corrijo?',
      answer:
        'O responsável toca no lançamento, no caixa, e troca a forma de pagamento. Os totais se ajustam, mesmo com o caixa fechado.',
    },
    trial: {
      question: 'O que acontece quando o teste grátis termina?',
      answer:
        'O balcão continua funcionando e nada é apagado. O link, o QR code, o painel e os avisos ficam pausados até você assinar.',
    },
  },
};
