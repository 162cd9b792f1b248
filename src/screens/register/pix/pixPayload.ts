/** The static PIX payload (BR Code): EMV fields of id, length and value, ending in a CRC. */

import type { PixAccount } from '../../../api/register';

const MAX_NAME_LENGTH = 25;
const MAX_CITY_LENGTH = 15;
const REAL_CURRENCY_CODE = '986';

/** Removes accents, and every other character outside printable ASCII. */
export function convertToAscii(text: string): string {
  return text
    .normalize('NFKD')
    .replace(/[^ -~]/g, '')
    .replace(/ +/g, ' ')
    .trim();
}

function encodeField(id: string, value: string): string {
  return id + String(value.length).padStart(2, '0') + value;
}

/** CRC-16/CCITT-FALSE, as four hexadecimal digits. */
function computeChecksum(text: string): string {
  /* eslint-disable no-bitwise */
  let crc = 0xffff;
  for (const character of text) {
    crc ^= character.charCodeAt(0) << 8;
    for (let bitIndex = 0; bitIndex < 8; bitIndex += 1) {
      crc = ((crc << 1) ^ (crc & 0x8000 ? 0x1021 : 0)) & 0xffff;
    }
  }
  /* eslint-enable no-bitwise */
  return crc.toString(16).toUpperCase().padStart(4, '0');
}

/** With no `amountCents`, the payer types the amount. */
export function buildPixPayload(
  { key, merchantName, merchantCity }: Omit<PixAccount, 'keyType'>,
  amountCents: number | null,
): string {
  const payload = [
    encodeField('00', '01'),
    encodeField('26', encodeField('00', 'br.gov.bcb.pix') + encodeField('01', key)),
    encodeField('52', '0000'),
    encodeField('53', REAL_CURRENCY_CODE),
    amountCents ? encodeField('54', (amountCents / 100).toFixed(2)) : '',
    encodeField('58', 'BR'),
    encodeField('59', convertToAscii(merchantName).slice(0, MAX_NAME_LENGTH).trim()),
    encodeField('60', convertToAscii(merchantCity).slice(0, MAX_CITY_LENGTH).trim()),
    encodeField('62', encodeField('05', '***')),
    // The checksum covers its own id and length.
    '6304',
  ].join('');
  return payload + computeChecksum(payload);
}
