import { fireEvent, screen, userEvent } from '@testing-library/react-native';

export async function pressControl(role, name) {
  await userEvent.press(await screen.findByRole(role, { name }));
}

export const pressButton = (name) => pressControl('button', name);

/** Replaces the text of the field labelled `label`. */
export async function fillField(label, text) {
  await fireEvent.changeText(await screen.findByLabelText(label), text);
}

export const expectText = async (text) => expect(await screen.findByText(text)).toBeOnTheScreen();
