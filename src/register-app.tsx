import { registerRootComponent } from 'expo';

import { App } from './features/shell';
import type { Platform } from './platform';

const routes = require.context('./app', true, /\.tsx?$/);

export function registerApp(platform: Promise<Platform>): void {
  registerRootComponent(function Root() {
    return <App platform={platform} routes={routes} />;
  });
}
