import { fireEvent, screen } from '@testing-library/react-native';

/** Waits for a control and presses it. Of several with one name, the last is the one on top. */
export async function press(name: string | RegExp, role = 'button') {
  const controls = await screen.findAllByRole(role, { name });
  fireEvent.press(controls.at(-1)!, { nativeEvent: {}, persist() {} });
}

export async function typeInto(label: string, text: string) {
  fireEvent.changeText(await screen.findByLabelText(label), text);
}
