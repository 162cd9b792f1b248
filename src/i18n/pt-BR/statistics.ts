export const statistics = {
  today: 'Hoje',
  pickDate: 'Escolher o dia: {{date}}',
  served: 'Atendidos',
  averageWait: 'Espera média',
  noShows: 'Não vieram',
  gaveUps: 'Desistiram',
  change: '{{difference}} vs. {{weekday}} anterior',
  unchanged: 'Igual à semana anterior',
  share: '{{percent}}% das senhas',
  empty: {
    title: 'Nenhuma senha neste dia',
    message: 'Os números aparecem assim que alguém entra na fila.',
  },
  byHour: {
    title: 'Movimento por hora',
    peak: 'pico às {{hour}}h',
    bar_zero: '{{hour}}h: ninguém chegou',
    bar_one: '{{hour}}h: {{count}} chegada',
    bar_other: '{{hour}}h: {{count}} chegadas',
  },
  byService: {
    title: 'Por serviço',
    empty: 'Nenhum serviço foi registrado neste dia.',
    registerOff:
      'Com o caixa desligado, só os horários agendados informam o serviço. Ligue o caixa para contar todos.',
  },
  byAttendant: { title: 'Por atendente', empty: 'Nenhum atendimento foi finalizado neste dia.' },
  history: {
    title: 'Dias anteriores',
    served_zero: 'Ninguém atendido',
    served_one: '{{count}} atendido',
    served_other: '{{count}} atendidos',
    wait: 'espera média de {{wait}}',
    load: 'Carregar dias anteriores',
  },
};
