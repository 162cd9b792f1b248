import { getContrast } from 'color2k';
import fc from 'fast-check';

import { createPalette, DEFAULT_BRAND_COLOR } from './palette';

const TONES = ['brand', 'success', 'warning', 'danger', 'info', 'booking'] as const;
const hexColor = fc
  .integer({ min: 0, max: 0xffffff })
  .map((value) => `#${value.toString(16).padStart(6, '0')}`);

function listTextPairs(palette) {
  const surfaces = [palette.page, palette.card, palette.inset];
  return [
    ...[...surfaces, palette.brandTint].flatMap((surface) => [
      [palette.text, surface],
      [palette.textSecondary, surface],
    ]),
    ...TONES.flatMap((tone) =>
      [...surfaces, palette[`${tone}Tint`], palette.onSolid].map((other) => [palette[tone], other]),
    ),
    ...palette.headerGradient.map((stop) => [palette.onHeader, stop]),
    [palette.headerAccent, palette.onHeader],
  ];
}

test.each(['light', 'dark'] as const)('%s text has 4.5:1 contrast for any brand', (scheme) => {
  fc.assert(
    fc.property(hexColor, (brandColor) => {
      const failingPairs = listTextPairs(createPalette(brandColor, scheme)).filter(
        ([foreground, background]) => getContrast(foreground, background) < 4.5,
      );
      expect(failingPairs).toEqual([]);
    }),
    { seed: 1, numRuns: 500, examples: [['#ffff00'], ['#ffffff'], ['#000000'], ['#777777']] },
  );
});

test('a brand colour that is already readable is unchanged', () => {
  expect(createPalette(DEFAULT_BRAND_COLOR, 'light').brand).toBe('#c2410c');
});

test('a yellow header stays yellow and takes dark text', () => {
  const palette = createPalette('#facc15', 'light');

  expect(palette.headerGradient[0]).toBe('#facc15');
  expect(palette.onHeader).toBe('#111827');
});
