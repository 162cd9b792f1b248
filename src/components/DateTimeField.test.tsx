import { fireEvent, render, screen } from '@testing-library/react-native';

import { createFakeAdapters } from '../../dev/jest/fakeAdapters';
import { AdaptersContext } from '../adapters';
import '../i18n';
import { Button } from './Button';
import { DateTimeField } from './DateTimeField';

function DateTimePicker({ onConfirm }) {
  return <Button label="Pick" onPress={() => onConfirm('2027-02-01')} />;
}

test('the picked date is reported and the picker closes', () => {
  const onChange = jest.fn();
  render(
    <AdaptersContext value={createFakeAdapters({ DateTimePicker })}>
      <DateTimeField label="Data" mode="date" value="2027-01-09" onChange={onChange} />
    </AdaptersContext>,
  );

  fireEvent.press(screen.getByRole('button', { name: 'Data: 9 de jan. de 2027' }));
  fireEvent.press(screen.getByRole('button', { name: 'Pick' }));

  expect(onChange).toHaveBeenCalledWith('2027-02-01');
  expect(screen.queryByRole('button', { name: 'Pick' })).toBeNull();
});
