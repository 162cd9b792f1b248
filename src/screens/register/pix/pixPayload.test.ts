import { buildPixPayload } from './pixPayload';

const account = {
  key: '123e4567-e12b-12d1-a456-426655440000',
  merchantName: 'Fulano de Tal',
  merchantCity: 'BRASILIA',
};

test("a payload with no amount equals the central bank's example", () => {
  expect(buildPixPayload(account, null)).toBe(
    '00020126580014br.gov.bcb.pix0136123e4567-e12b-12d1-a456-4266554400005204000053039865802BR5913Fulano de Tal6008BRASILIA62070503***63041D3D',
  );
});

test('a payload holds the amount, and pads a short checksum', () => {
  expect(buildPixPayload(account, 200)).toBe(
    '00020126580014br.gov.bcb.pix0136123e4567-e12b-12d1-a456-42665544000052040000530398654042.005802BR5913Fulano de Tal6008BRASILIA62070503***63040CBE',
  );
});

test('a large amount has no thousands separator', () => {
  expect(buildPixPayload(account, 123456)).toContain('54071234.565802BR');
});

test('the name and city lose their accents and are cut to 25 and 15 characters', () => {
  const merchantName = 'Salão 💈 Conceição e Irmãos Araújo';
  const merchantCity = 'São José do Rio Preto';

  expect(buildPixPayload({ ...account, merchantName, merchantCity }, null)).toContain(
    '5924Salao Conceicao e Irmaos6015Sao Jose do Rio62',
  );
});

test('a name that fills the limit keeps 25 characters', () => {
  const merchantName = 'Maria Aparecida Gonçalves Neta';

  expect(buildPixPayload({ ...account, merchantName }, null)).toContain(
    '5925Maria Aparecida Goncalves60',
  );
});
