import { watchConnectivity } from './connectivity';
import { startCrashReports } from './crash-reports';
import { eraseMediaAtSignOut } from './device-media';
import { takeWaitingRelease } from './offline-copy';
import { restoreSession } from './session';
import { keepSocketConnected } from './socket';
import { storeCachePerAccount } from './stored-cache';

export function startServices(): void {
  startCrashReports();
  storeCachePerAccount();
  eraseMediaAtSignOut();
  watchConnectivity();
  keepSocketConnected();
  void restoreSession();
  void takeWaitingRelease();
}
