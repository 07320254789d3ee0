import { registerRootComponent } from 'expo';
import { Platform } from 'react-native';
import { startServices } from '@/services/start-up';

function registerApp(): void {
  // eslint-disable-next-line @typescript-eslint/no-require-imports -- `import` would run it first, and `import()` would fetch it apart.
  registerRootComponent((require('@/app/app-root') as typeof import('@/app/app-root')).AppRoot);
}

startServices();
// A browser asks for the session first, and runs the screens' code while it waits. A phone must register at once.
if (Platform.OS === 'web') setTimeout(registerApp);
else registerApp();
