import { pressButton, pressControl } from '@genba/dev/testing/controls';
import { renderApp } from '@genba/dev/testing/renderApp';

export async function openSettingsScreen(options = {}) {
  const app = await renderApp(options);
  await pressControl('tab', 'My Page');
  await pressButton('Settings');
  return app;
}
