import { randomInt } from 'node:crypto';

/** Short enough for a picture, and unlikely to exist in a reused database. */
export function createShortEmail(name: string): string {
  return `${name}${randomInt(1000, 10_000)}@example.com`;
}

/** Plausible names, for the pictures that users see. */
export const TIDY_NAMES = {
  business: 'Barbearia do Zé',
  queues: ['Corte', 'Barba'],
  servicePoints: ['Cadeira 1', 'Cadeira 2'],
  services: ['Corte', 'Barba', 'Corte e barba'],
  attendant: 'Bruna',
  display: 'TV da recepção',
  customers: ['Ana Souza', 'Rafael Lima', 'Camila Reis', 'Paulo Nunes', 'Júlia Prado'],
  bookedCustomers: ['Tiago Alves', 'Marina Costa', 'Renato Dias'],
  priorityCustomer: 'Lúcia Ramos',
  expenses: ['Internet', 'Lâminas', 'Secador novo'],
  note: 'Depósito',
};

export type SampleNames = typeof TIDY_NAMES;

/** Names near their length limits, which expose clipping. */
export const LONG_NAMES: SampleNames = {
  business: 'Barbearia e Estética Irmãos Albuquerque',
  queues: ['Corte masculino e infantil', 'Coloração e tratamentos'],
  servicePoints: ['Cadeira perto da janela', 'Sala de estética dos fundos'],
  services: ['Corte degradê navalhado com lavagem', 'Barba', 'Progressiva com hidratação profunda'],
  attendant: 'Maria Auxiliadora Vasconcelos de Moraes',
  display: 'Televisão grande da sala de espera',
  customers: [
    'Maximiliano Albuquerque de Vasconcellos',
    'Wellington Aparecido dos Santos Júnior',
    'Ana',
    'Maria Eduarda Figueiredo Bittencourt',
    'Washington Luís Cavalcanti de Andrade',
  ],
  bookedCustomers: [
    'Bartolomeu Nascimento de Albuquerque',
    'Bia',
    'Alessandra Montenegro Guimarães',
  ],
  priorityCustomer: 'Sebastiana Conceição do Espírito Santo',
  expenses: [
    'Aluguel e condomínio da loja da avenida',
    'Luz',
    'Cadeira hidráulica reclinável importada',
  ],
  note: 'Pagamento do fornecedor de toalhas',
};
