import { fireEvent, screen } from '@testing-library/react-native';

import { pressButton } from './renderApp';

/** `textByLabel` maps the label of each field to the text to type into it. */
export function fillFields(textByLabel: Record<string, string>): void {
  for (const [label, text] of Object.entries(textByLabel)) {
    fireEvent.changeText(screen.getByLabelText(label), text);
  }
}

export async function submitSignIn(): Promise<void> {
  fillFields({ Email: 'marina@example.com', Password: 'tesoura-azul' });
  await pressButton('Sign in');
}
