import { fireEventAsync, screen } from '@testing-library/react-native';

/** Waits for an enabled control with `role` and `name`, then presses it. */
export async function pressControl(role, name) {
  await fireEventAsync.press(await screen.findByRole(role, { name, disabled: false }));
}

export async function enterText(label, text) {
  await fireEventAsync.changeText(await screen.findByLabelText(label), text);
}
