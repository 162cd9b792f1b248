import type { TFunction } from 'i18next';
import ArrowUpFromLine from 'lucide-react-native/icons/arrow-up-from-line';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import Coins from 'lucide-react-native/icons/coins';
import HandCoins from 'lucide-react-native/icons/hand-coins';
import Lock from 'lucide-react-native/icons/lock';
import TrendingDown from 'lucide-react-native/icons/trending-down';
import TrendingUp from 'lucide-react-native/icons/trending-up';

import { joinDetails } from '../../../common/format';
import { formatAmount, formatMoney } from '../../../common/money';
import type { RegisterEdit, RegisterSummary } from '../../api/register';
import { PAYMENT_METHOD_TILES } from '../../components/money';

export const MOVEMENT_TILES = {
  ...PAYMENT_METHOD_TILES,
  withdrawal: { icon: ArrowUpFromLine, tone: 'danger' },
  advance: { icon: HandCoins, tone: 'danger' },
  openingFloat: { icon: Coins, tone: 'neutral' },
  countedAmount: { icon: Lock, tone: 'neutral' },
} as const;

/** Such as "Troco 100 + dinheiro 270,50 − sangria 30 − vale 50". Omits zero terms after the float. */
export function describeDrawerFormula(register: RegisterSummary, t: TFunction): string {
  const terms = [
    ['float', register.openingFloatCents],
    ['cash', register.takingsCentsByMethod.cash],
    ['withdrawals', register.withdrawalCents],
    ['advances', register.advanceCents],
  ] as const;
  return terms
    .filter(([term, cents]) => term === 'float' || cents !== 0)
    .map(([term, cents]) =>
      t(`register.formula.${term}`, { amount: formatAmount(cents).replace(/,00$/, '') }),
    )
    .join(' ');
}

export function describeDifference(differenceCents: number, t: TFunction) {
  const amount = formatMoney(Math.abs(differenceCents));
  if (differenceCents === 0) {
    return { tone: 'success', icon: CircleCheck, message: t('register.difference.none') } as const;
  }
  if (differenceCents < 0) {
    const message = t('register.difference.short', { amount });
    return { tone: 'danger', icon: TrendingDown, message } as const;
  }
  const message = t('register.difference.over', { amount });
  return { tone: 'warning', icon: TrendingUp, message } as const;
}

function listValues(values: RegisterEdit['before'], t: TFunction): string[] {
  if (!values) {
    return [];
  }
  return [
    values.type ? t(`register.subjects.${values.type}`) : values.serviceName,
    formatMoney(values.amountCents),
    values.method && t(`money.methods.${values.method}`),
    values.memberName,
    values.note,
  ].map((value) => value ?? '');
}

/** Such as "Diego alterou A014" and "PIX → Dinheiro". */
export function describeEdit({ authorName, subject, before, after }: RegisterEdit, t: TFunction) {
  const values = before ?? after;
  const name =
    subject === 'serviceRecord'
      ? values?.ticketCode
      : t(`register.subjects.${values?.type ?? subject}`).toLowerCase();
  const oldValues = listValues(before, t);
  const newValues = listValues(after, t);

  if (!before || !after) {
    return {
      title: t(before ? 'register.edits.deleted' : 'register.edits.added', { authorName, name }),
      details: joinDetails(...oldValues, ...newValues),
    };
  }
  const changes = oldValues.map((oldValue, index) =>
    oldValue === newValues[index] ? null : `${oldValue || '—'} → ${newValues[index] || '—'}`,
  );
  return {
    title: t('register.edits.edited', { authorName, name }),
    details: joinDetails(...changes),
  };
}
