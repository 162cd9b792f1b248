import { render } from '@testing-library/react-native';
import { AccessibilityInfo, Platform } from 'react-native';

import { Field } from '../components/Field';
import { Notice } from '../components/Notice';

const announceMessage = AccessibilityInfo.announceForAccessibilityWithOptions;

beforeEach(() => {
  announceMessage.mockClear();
  jest.replaceProperty(Platform, 'OS', 'ios');
});

test.each([
  ["a field's error", <Field label="Nome" error="Preencha este campo." />],
  ['an error notice', <Notice message="Preencha este campo." />],
])('VoiceOver reads %s', (_name, element) => {
  render(element);

  expect(announceMessage.mock.calls).toEqual([['Preencha este campo.', { queue: true }]]);
});

test('Android leaves the message to its live region', () => {
  jest.replaceProperty(Platform, 'OS', 'android');

  render(<Notice message="Preencha este campo." />);

  expect(announceMessage).not.toHaveBeenCalled();
});
