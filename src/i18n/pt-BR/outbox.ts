export const outbox = {
  title: 'Lançamentos pendentes',
  offline: 'Offline',
  pendingCount_one: '{{count}} lançamento aguarda envio',
  pendingCount_other: '{{count}} lançamentos aguardam envio',
  failedCount_one: '{{count}} lançamento não enviado',
  failedCount_other: '{{count}} lançamentos não enviados',
  pending: 'Aguarda envio',
  failed: 'Não enviado',
  queued: {
    title: 'Salvo neste aparelho',
    message: 'Será enviado assim que houver conexão.',
  },
  empty: {
    title: 'Tudo enviado',
    message: 'O que você lançar sem conexão fica aqui até ser enviado.',
  },
  discard: {
    title: 'Descartar lançamento?',
    message: '"{{title}}" será apagado deste aparelho e não será enviado.',
    action: 'Descartar',
    confirm: 'Descartar lançamento',
  },
};
