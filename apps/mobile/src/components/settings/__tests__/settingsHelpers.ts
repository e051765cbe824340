import { advanceTimers, renderApp } from '@genba/dev/testing/renderApp';
import { fireEvent, screen } from '@testing-library/react-native';

/** Presses the last match, which is the open sheet's control if there is one. */
export async function pressControl(role, name) {
  fireEvent.press(screen.getAllByRole(role, { name }).at(-1));
  await advanceTimers(0);
}

export async function openSettingsScreen(options = {}) {
  const app = await renderApp(options);
  await pressControl('tab', 'My Page');
  await pressControl('button', 'Settings');
  return app;
}
