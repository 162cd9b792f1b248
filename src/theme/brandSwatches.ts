import { DEFAULT_BRAND_COLOR } from '../../common/palette';

/** The colours that a business can choose with one tap. */
export const BRAND_SWATCHES = [
  { name: 'orange', colorHex: DEFAULT_BRAND_COLOR },
  { name: 'red', colorHex: '#b91c1c' },
  { name: 'pink', colorHex: '#be185d' },
  { name: 'purple', colorHex: '#7e22ce' },
  { name: 'blue', colorHex: '#1d4ed8' },
  { name: 'teal', colorHex: '#0f766e' },
  { name: 'green', colorHex: '#15803d' },
  { name: 'yellow', colorHex: '#facc15' },
  { name: 'brown', colorHex: '#78350f' },
  { name: 'black', colorHex: '#1f2937' },
] as const;
