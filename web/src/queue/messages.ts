import { defineMessages } from '../i18n/language';

/** Text about joining a queue, for every page that issues or lists tickets. */
export const queueMessages = defineMessages({
  'pt-BR': {
    waitingCount: (count: number) => (count === 0 ? 'Ninguém esperando' : `${count} esperando`),
    name: 'Seu nome',
    phone: 'Celular',
    priority: 'Atendimento prioritário',
    priorityHint: 'Idosos, gestantes, PcD e outros',
    priorityReason: 'Motivo da prioridade',
    priorityReasons: {
      elderly: '60 anos ou mais',
      pregnant: 'Gestante',
      disabled: 'Pessoa com deficiência',
      other: 'Outro',
    },
    otherReasonHint:
      '“Outro” vale para autistas, lactantes, quem está com criança de colo, pessoas obesas ou com mobilidade reduzida e doadores de sangue (Lei 10.048).',
    nameRequired: 'Digite seu nome.',
    nameTooLong: 'Use no máximo 40 caracteres.',
    nameInvalid: 'Digite o nome só com letras e sinais comuns.',
    phoneInvalid: 'Confira o número, com DDD: (11) 91234-5678.',
    phoneAreaCodeMissing: 'Falta o DDD. Exemplo: (11) 91234-5678.',
    reasonRequired: 'Escolha o motivo da prioridade.',
    lunch: (time: string) =>
      `Estamos no almoço. Você já pode esperar na fila: o atendimento volta às ${time}.`,
    nextOpening: (dayAndTime: string) => `A fila abre ${dayAndTime}.`,
    refusals: {
      day_blocked: { title: 'Sem atendimento hoje', text: 'Esperamos você em outro dia.' },
      outside_opening_hours: {
        title: 'Fechado agora',
        text: 'Estamos fora do horário de atendimento.',
      },
      queue_paused: {
        title: 'Fila pausada',
        text: 'Não estamos dando novas senhas agora. Esta página se atualiza sozinha.',
      },
      queue_full: {
        title: 'Fila lotada',
        text: 'Não há mais vagas no momento. Esta página se atualiza sozinha.',
      },
    },
    savedTicket: 'Senha neste celular',
  },
  en: {
    waitingCount: (count) => (count === 0 ? 'Nobody waiting' : `${count} waiting`),
    name: 'Your name',
    phone: 'Phone',
    priority: 'Priority service',
    priorityHint: 'Elderly, pregnant, disabled and others',
    priorityReason: 'Reason for priority',
    priorityReasons: {
      elderly: '60 or older',
      pregnant: 'Pregnant',
      disabled: 'Disabled',
      other: 'Other',
    },
    otherReasonHint:
      '“Other” covers people who are autistic, breastfeeding, carrying a small child, obese or of reduced mobility, and blood donors (Lei 10.048).',
    nameRequired: 'Enter your name.',
    nameTooLong: 'Use 40 characters at most.',
    nameInvalid: 'Use only letters and common marks in the name.',
    phoneInvalid: 'Check the number, with its area code: (11) 91234-5678.',
    phoneAreaCodeMissing: 'The area code is missing. Example: (11) 91234-5678.',
    reasonRequired: 'Choose the reason for priority.',
    lunch: (time) => `We're at lunch. You can wait in the queue: service resumes at ${time}.`,
    nextOpening: (dayAndTime) => `The queue opens ${dayAndTime}.`,
    refusals: {
      day_blocked: { title: 'No service today', text: 'Please come back another day.' },
      outside_opening_hours: { title: 'Closed now', text: "It's outside our opening hours." },
      queue_paused: {
        title: 'Queue paused',
        text: "We aren't giving out tickets right now. This page updates by itself.",
      },
      queue_full: {
        title: 'Queue full',
        text: 'There is no room right now. This page updates by itself.',
      },
    },
    savedTicket: 'Ticket on this phone',
  },
});
