import { watchConnectivity } from './connectivity';
import { restoreSession } from './session';
import { keepSocketConnected } from './socket';
import { storeCachePerAccount } from './stored-cache';

export function startServices(): void {
  storeCachePerAccount();
  watchConnectivity();
  keepSocketConnected();
  void restoreSession();
}
