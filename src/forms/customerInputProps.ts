// Staff and stations type other people's details, so the device's own autofill stays off.

export const CUSTOMER_NAME_INPUT_PROPS = {
  autoCapitalize: 'words',
  autoComplete: 'off',
  autoCorrect: false,
} as const;

export const CUSTOMER_PHONE_INPUT_PROPS = {
  placeholder: '(00) 00000-0000',
  keyboardType: 'phone-pad',
  autoComplete: 'off',
} as const;
