export const team = {
  title: 'Equipe',
  hint: 'Convide e remova atendentes',
  members: 'Pessoas',
  pendingInvites: 'Convites pendentes',
  noAttendants: 'Só você, por enquanto',
  attendantAccess:
    'Atendentes chamam senhas, marcam horários e registram pagamentos. Os totais do caixa, as despesas, as estatísticas e os ajustes do negócio são só seus.',
  invite: {
    create: 'Convidar atendente',
    title: 'Convite',
    expiry: 'Vale para uma pessoa, até {{date}}',
    instructions: 'A pessoa instala o Chamaê, toca em Criar conta e digita este código.',
    share: 'Enviar convite',
    copy: 'Copiar código',
    copied: 'Código copiado',
    revoke: 'Cancelar convite',
    message:
      '{{businessName}} convidou você para a equipe. Instale o Chamaê, toque em Criar conta e digite o código {{code}}',
  },
  remove: {
    label: 'Remover {{name}}',
    title: 'Remover {{name}} da equipe?',
    message:
      'O acesso termina na hora, em todos os aparelhos. Os atendimentos já feitos ficam no histórico.',
  },
};
