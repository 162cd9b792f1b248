export const share = {
  title: 'QR code e link',
  queue: 'Fila',
  qrLabel: 'QR code da fila {{queueName}}',
  instructions: 'O cliente aponta a câmera e entra na fila, sem instalar nada.',
  linkHint: 'Para o WhatsApp, o Instagram ou seu site',
  booking: {
    label: 'Compartilhar link de agendamento',
    hint: 'O cliente escolhe um horário livre',
    message: '{{businessName}}: marque seu horário pelo celular. {{url}}',
  },
  printPoster: 'Imprimir cartaz',
  posterFileName: 'cartaz-fila-{{letter}}.pdf',
};
