import { i18n } from '../../i18n';
import { serviceSchema } from './schemas';

beforeAll(() => i18n.changeLanguage('en'));

test('a typed service becomes cents and minutes', () => {
  const values = { name: ' Barba ', priceCents: 'R$ 35,5', durationMin: ' 45 ' };

  expect(serviceSchema.parse(values)).toEqual({ name: 'Barba', priceCents: 3550, durationMin: 45 });
});

test.each(['', '0', '721', '1,5', '-10', '1h30'])('duration %j is refused', (durationMin) => {
  const { error } = serviceSchema.safeParse({ name: 'Barba', priceCents: '0', durationMin });

  expect(error?.issues.map(({ message }) => message)).toEqual(['Type the minutes, from 1 to 720.']);
});
