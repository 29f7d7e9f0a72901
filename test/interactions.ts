import { fireEvent, screen } from '@testing-library/react-native';

import { flushAsyncWork } from './render-app';

export async function pressControl(role: string, name: string | RegExp) {
  fireEvent.press(screen.getByRole(role, { name }));
  await flushAsyncWork();
}

export function pressButton(name: string | RegExp) {
  return pressControl('button', name);
}

/** Types `text` into the field labelled `label`, and leaves the field. */
export function enterText(label: string | RegExp, text: string) {
  fireEvent.changeText(screen.getByLabelText(label), text);
  fireEvent(screen.getByLabelText(label), 'blur');
}
