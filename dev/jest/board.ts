import { fireEvent, screen } from '@testing-library/react-native';

import { pressButton } from './renderApp';

/** The ticket codes on the screen from top to bottom: current cards, then waiting rows. */
export function getVisibleCodes(): string[] {
  return screen.queryAllByText(/^[A-Z]\d{3}$/).map((element) => element.props.children);
}

export async function addTicketAtCounter(name: string): Promise<void> {
  await pressButton('Add ticket');
  fireEvent.changeText(screen.getByLabelText('Name'), name);
  await pressButton('Add to the queue');
}
