import { readableColor } from 'color2k';
import Check from 'lucide-react-native/icons/check';
import Pipette from 'lucide-react-native/icons/pipette';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { DEFAULT_BRAND_COLOR } from '../../../common/palette';
import { BRAND_SWATCHES, radius, sizes, spacing, useTheme } from '../../theme';
import { Field } from '../Field';
import { TextField } from '../TextField';
import { Touchable } from '../Touchable';
import { parseColorHex } from './schemas';

interface ColorPickerProps {
  /** The text as typed, which may be incomplete. Validate it with `colorHexSchema`. */
  value: string;
  error?: string;
  onChange(value: string): void;
}

export function ColorPicker({ value, error, onChange }: ColorPickerProps) {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const selectedColorHex = parseColorHex(value);
  return (
    <>
      <Field label={t('branding.color')}>
        <View role="radiogroup" aria-label={t('branding.color')} style={styles.swatches}>
          {BRAND_SWATCHES.map(({ name, colorHex }) => {
            const isSelected = colorHex === selectedColorHex;
            return (
              <Touchable
                key={name}
                role="radio"
                aria-label={t(`branding.swatches.${name}`)}
                aria-checked={isSelected}
                onPress={() => onChange(colorHex)}
                style={styles.target}
              >
                <View
                  style={[
                    styles.swatch,
                    isSelected && styles.selected,
                    {
                      backgroundColor: colorHex,
                      borderColor: isSelected ? colors.text : colors.borderStrong,
                    },
                  ]}
                >
                  {isSelected && <Check aria-hidden color={readableColor(colorHex)} size={20} />}
                </View>
              </Touchable>
            );
          })}
        </View>
      </Field>
      <TextField
        label={t('branding.customColor')}
        icon={Pipette}
        value={value}
        error={error}
        placeholder={DEFAULT_BRAND_COLOR}
        autoCapitalize="none"
        autoComplete="off"
        autoCorrect={false}
        onChangeText={onChange}
      />
    </>
  );
}

const styles = StyleSheet.create({
  swatches: { flexDirection: 'row', flexWrap: 'wrap', rowGap: spacing.sm },
  target: { width: '20%', alignItems: 'center' },
  selected: { borderWidth: 3 },
  swatch: {
    width: sizes.touchTarget,
    height: sizes.touchTarget,
    alignItems: 'center',
    justifyContent: 'center',
    borderWidth: 1,
    borderRadius: radius.pill,
  },
});
