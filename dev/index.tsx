import '@expo/metro-runtime';

import { App } from '@genba/mobile/App';
import { registerRootComponent } from 'expo';
import { useEffect, useState } from 'react';

import { createDevServices } from './devServices';
import { readDevSettings } from './devSettings';
import { DevPanel } from './panel/DevPanel';

const appPromise = readDevSettings().then((settings) => {
  const services = createDevServices(settings);
  // Browser tests and the console drive the stand-ins through this global.
  Object.assign(globalThis, { genbaDev: services });
  return <App services={services} overlay={!settings.isPanelHidden && <DevPanel services={services} />} />;
});

function DevRoot() {
  const [app, setApp] = useState<Awaited<typeof appPromise> | null>(null);
  useEffect(() => void appPromise.then(setApp), []);
  return app;
}

registerRootComponent(DevRoot);
