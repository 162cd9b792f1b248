import { useTranslation } from 'react-i18next';

import { ChoiceField } from '../ChoiceField';

/** One zone for each of Brazil's four UTC offsets. */
const BRAZILIAN_ZONES = [
  { value: 'America/Sao_Paulo', name: 'brasilia' },
  { value: 'America/Manaus', name: 'amazon' },
  { value: 'America/Rio_Branco', name: 'acre' },
  { value: 'America/Noronha', name: 'noronha' },
] as const;

export function getDeviceTimeZone(): string {
  return Intl.DateTimeFormat().resolvedOptions().timeZone;
}

function formatZoneCity(timeZone: string): string {
  return timeZone.slice(timeZone.lastIndexOf('/') + 1).replace(/_/g, ' ');
}

interface TimeZoneFieldProps {
  /** An IANA zone name. */
  value: string;
  error?: string;
  onChange(value: string): void;
}

/** Offers Brazil's zones, the device's zone and the current `value`. */
export function TimeZoneField({ value, error, onChange }: TimeZoneFieldProps) {
  const { t } = useTranslation();

  function getZoneLabel(timeZone: string): string {
    const zone = BRAZILIAN_ZONES.find((candidate) => candidate.value === timeZone);
    return zone ? t(`branding.zones.${zone.name}`) : formatZoneCity(timeZone);
  }

  const timeZones = new Set([
    ...BRAZILIAN_ZONES.map((zone) => zone.value),
    getDeviceTimeZone(),
    value,
  ]);
  return (
    <ChoiceField
      label={t('branding.timeZone')}
      hint={t('branding.timeZoneHint')}
      error={error}
      options={[...timeZones].map((timeZone) => ({
        value: timeZone,
        label: getZoneLabel(timeZone),
      }))}
      value={value}
      onChange={onChange}
    />
  );
}
