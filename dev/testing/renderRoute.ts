import { act, screen } from '@testing-library/react-native';

import { SETTLE_DURATION_MS } from './controls';
import { advanceTimers, renderApp } from './renderApp';

/** Launches the app and pushes a screen, also with `params` that no control on Home would give it. */
export async function renderRoute(name, params, { configureServer = (_server) => {} } = {}) {
  const app = await renderApp();
  configureServer(app.server);
  const { navigation } = screen.UNSAFE_root.find(({ props }) => props.route?.name === 'Main' && props.navigation).props;
  await act(async () => navigation.navigate(name, params));
  await advanceTimers(SETTLE_DURATION_MS);
  return app;
}
