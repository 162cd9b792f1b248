import type { branding as source } from '../pt-BR/branding';
import type { Translation } from '../types';

export const branding: Translation<typeof source> = {
  businessName: 'Business name',
  color: 'Business colour',
  customColor: 'Colour code',
  invalidColor: 'Use a code like #1d4ed8.',
  swatches: {
    orange: 'Orange',
    red: 'Red',
    pink: 'Pink',
    purple: 'Purple',
    blue: 'Blue',
    teal: 'Teal',
    green: 'Green',
    yellow: 'Yellow',
    brown: 'Brown',
    black: 'Black',
  },
  logo: 'Logo',
  logoHint: 'Your customers see it.',
  chooseLogo: 'Choose image',
  changeLogo: 'Change',
  removeLogo: 'Remove logo',
  pickerFailed: "Couldn't open that image. Try another.",
  timeZone: 'Time zone',
  timeZoneHint: 'Sets when the day starts and ends.',
  zones: {
    brasilia: 'Brasília (UTC−3)',
    amazon: 'Manaus and Cuiabá (UTC−4)',
    acre: 'Acre (UTC−5)',
    noronha: 'Fernando de Noronha (UTC−2)',
  },
};
