import type { Unsubscribe } from './device';

export interface NotificationTarget {
  tripId: string;
  stepId: string;
  commentId?: string;
}

export interface PushMessage extends NotificationTarget {
  id: string;
  type: 'new_step' | 'new_comment';
  actorName: string;
  tripTitle: string;
  placeName: string | null;
  commentText: string | null;
}

/** Messages that arrive together are delivered in one call. */
export type PushHandler = (messages: PushMessage[]) => void | Promise<void>;

/** New notifications, as the socket and the background poll discover them. */
export interface NotificationFeed {
  subscribe(handler: PushHandler): Unsubscribe;
}

export interface PushChannel {
  /** Starts delivery and resolves to this installation's push token. */
  register(): Promise<string>;
  onMessage(handler: PushHandler): Unsubscribe;
  unregister(): Promise<void>;
}

export interface SystemNotification {
  /** Displaying the same id again replaces the notification. */
  id: string;
  title: string;
  body: string;
  target: NotificationTarget;
  /** Replaces a displayed notification without a second sound. */
  isSilent?: boolean;
}

export interface NotificationPresenter {
  display(notification: SystemNotification): Promise<void>;
  /** Also delivers, once, a press that came before the first listener. */
  onPress(listener: (target: NotificationTarget) => void): Unsubscribe;
}
