import Banknote from 'lucide-react-native/icons/banknote';
import CreditCard from 'lucide-react-native/icons/credit-card';
import QrCode from 'lucide-react-native/icons/qr-code';
import WalletCards from 'lucide-react-native/icons/wallet-cards';

import type { Tone } from '../../theme';
import type { IconComponent } from '../Icon';

export const PAYMENT_METHODS = ['cash', 'pix', 'debit', 'credit'] as const;

export type PaymentMethod = (typeof PAYMENT_METHODS)[number];

/** The props of a method's `IconTile`. Its label is the translation `money.methods.<method>`. */
export const PAYMENT_METHOD_TILES: Record<PaymentMethod, { icon: IconComponent; tone: Tone }> = {
  cash: { icon: Banknote, tone: 'success' },
  pix: { icon: QrCode, tone: 'info' },
  debit: { icon: WalletCards, tone: 'warning' },
  credit: { icon: CreditCard, tone: 'booking' },
};
