import { customerNameSchema, optionalPhoneSchema } from './customerSchemas';

test.each([
  ['(11) 91234-5678', '11912345678'],
  ['+55 11 91234-5678', '11912345678'],
  ['5511912345678', '11912345678'],
  ['011 91234-5678', '11912345678'],
  ['(55) 99123-4567', '55991234567'],
  ['(11) 3123-4567', '1131234567'],
  [' ', null],
])('the phone %p becomes %p', (input, expectedPhone) => {
  expect(optionalPhoneSchema.parse(input)).toBe(expectedPhone);
});

test.each([
  ['91234-5678', 'Inclua o DDD, como em (11) 91234-5678.'],
  ['0000000000', 'Confira o telefone: DDD e número, com 10 ou 11 dígitos.'],
  ['não tem', 'Confira o telefone: DDD e número, com 10 ou 11 dígitos.'],
])('the phone %p is refused with its cause', (input, expectedMessage) => {
  expect(optionalPhoneSchema.safeParse(input).error?.issues[0]?.message).toBe(expectedMessage);
});

test.each([
  ['  João   Pedro ', 'João Pedro'],
  ["D'Ávila", "D'Ávila"],
  ['<b>Ana</b>', '<b>Ana</b>'],
])('the name %p becomes %p', (input, expectedName) => {
  expect(customerNameSchema.parse(input)).toBe(expectedName);
});

test('a name of spaces is refused', () => {
  expect(customerNameSchema.safeParse('   ').success).toBe(false);
});
