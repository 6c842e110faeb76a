import type { Push } from '@janitorial/domain';

export type PushPermission = 'granted' | 'undetermined' | 'denied';

export interface OpenedPush {
  id: string;
  caseId: string;
}

export interface PushService {
  /** This device's push token. */
  register(): Promise<string>;
  /** For pushes that the system did not show. The handler says whether the user can see it now. */
  onReceive(handler: (push: Push) => boolean): () => void;
  /** For each tapped push, once, also one that started the app. */
  onOpen(handler: (push: OpenedPush) => void): () => void;
}

/** The system's notification tray. */
export interface Tray {
  permission(): Promise<PushPermission>;
  /** Asks, if the system still lets the app ask. */
  askPermission(): Promise<void>;
  /** Whether the push was shown. */
  show(push: Push, channelName: string): Promise<boolean>;
  onTap(handler: (push: OpenedPush) => void): () => void;
  clear(): Promise<void>;
}
