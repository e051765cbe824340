import { fireEvent, screen } from '@testing-library/react-native';

import { advanceTimers } from './renderApp';

/** Long enough for a list to mount its items. */
export const SETTLE_DURATION_MS = 50;

/** Presses the only element in `scope` with this role and name, then runs the promises that the press starts. */
export async function pressControl(role, name, scope = screen) {
  fireEvent.press(scope.getByRole(role, { name }));
  await advanceTimers(0);
}

export function pressButton(name, scope = screen) {
  return pressControl('button', name, scope);
}

/** For a press whose outcome needs timers to run, such as a purchase. */
export async function pressButtonAndSettle(name) {
  await pressButton(name);
  await advanceTimers(SETTLE_DURATION_MS);
}

export async function pressByLabel(label) {
  fireEvent.press(screen.getByLabelText(label));
  await advanceTimers(SETTLE_DURATION_MS);
}

/** Presses the first element with this text, such as a token with its punctuation. */
export async function pressByText(text) {
  fireEvent.press(screen.getAllByText(text)[0]);
  await advanceTimers(SETTLE_DURATION_MS);
}
