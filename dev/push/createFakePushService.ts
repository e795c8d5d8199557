import type {PushMessage} from '../../src/services/api/generated/types.gen';
import type {
  PushMessageHandler,
  PushService,
} from '../../src/services/device/push';

export const FAKE_PUSH_TOKEN = 'fake-push-token';

export type FakePushService = PushService & {
  emitMessage(message: PushMessage): void;
  emitEventCancelled(event: {
    id: string;
    title: string;
    startsAt?: string;
  }): void;
};

export const createFakePushService = (): FakePushService => {
  const handlers = new Set<PushMessageHandler>();
  const emitMessage = (message: PushMessage) =>
    handlers.forEach(handler => handler(message));

  return {
    register: async () => FAKE_PUSH_TOKEN,
    onMessage(handler) {
      handlers.add(handler);
      return () => {
        handlers.delete(handler);
      };
    },
    emitMessage,
    emitEventCancelled: event =>
      emitMessage({
        kind: 'event_cancelled',
        title: 'Event cancelled',
        body: event.title,
        link: `events/${event.id}`,
        occursAt: event.startsAt ?? null,
      }),
  };
};
