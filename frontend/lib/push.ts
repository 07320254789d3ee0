import type { Device } from '@student-social/contract/devices';

/** `unavailable` is a browser that has no notifications, or a page that is not served over https. */
export type PushPermission = 'granted' | 'denied' | 'undetermined' | 'unavailable';

export interface PushNotice {
  title: string;
  body: string;
  /** The chat that a tap opens. A newer notice for it replaces the older one. */
  chatId?: string;
}

/** What the app needs from a push service. A vendor plugs in by implementing this. */
export interface PushGateway {
  /** Asks for permission if need be. Resolves to this device's token, or to null when refused. */
  register(): Promise<Device | null>;
  /** Hands over each notification that the student opens. Returns a function that stops listening. */
  onReceive(listener: (opened: Pick<PushNotice, 'chatId'>) => void): () => void;
  permission(): Promise<PushPermission>;
  show(notice: PushNotice): Promise<void>;
  /** Takes away one chat's notification, or all of them. */
  dismiss(chatId?: string): Promise<void>;
  /** Where the student can undo a refusal, on platforms that let an app go there. */
  openSystemSettings?(): Promise<void>;
}
