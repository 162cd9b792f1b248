export const onboarding = {
  title: 'Monte o seu negócio',
  subtitle: 'Dá para mudar tudo depois.',
  queueName: 'Nome da primeira fila',
  queueNameHint: 'Por exemplo: Corte, Consulta ou Balcão.',
  previewName: 'Seu negócio',
  previewQueue: 'Fila: {{queueName}}',
  previewNoQueue: 'Sua primeira fila',
  submit: 'Abrir minha fila',
};
