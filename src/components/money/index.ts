export * from './amountSchema';
export * from './MoneyField';
export * from './PaymentMethodPicker';
export * from './paymentMethods';
