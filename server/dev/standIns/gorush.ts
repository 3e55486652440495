import { json, Router } from 'express';
import { z } from 'zod';

const MAX_NOTIFICATION_COUNT = 100;

const notificationSchema = z.looseObject({
  notif_id: z.string(),
  tokens: z.tuple([z.string()]),
  platform: z.literal([1, 2]),
  title: z.string(),
  message: z.string(),
});

const requestSchema = z.object({
  notifications: z.array(notificationSchema).min(1).max(MAX_NOTIFICATION_COUNT),
});

/** Follows Gorush's `POST /api/push` with `core.sync: true`. It reaches no phone. */
export interface GorushStandIn {
  router: Router;
  deliveries: z.infer<typeof notificationSchema>[];
  /** The provider's error text for each token whose delivery fails. */
  errorsByToken: Map<string, string>;
  /** While true, every request gets 503. */
  isDown: boolean;
  reset(): void;
}

export function createGorushStandIn(): GorushStandIn {
  const standIn: GorushStandIn = {
    router: Router(),
    deliveries: [],
    errorsByToken: new Map(),
    isDown: false,
    reset() {
      standIn.deliveries = [];
      standIn.errorsByToken.clear();
      standIn.isDown = false;
    },
  };

  standIn.router.post('/api/push', json({ limit: '1mb' }), (request, response) => {
    if (standIn.isDown) return response.sendStatus(503);

    const { data, error: parseError } = requestSchema.safeParse(request.body);
    if (!data) return response.status(400).json({ code: 400, message: parseError.message });

    const logs = [];
    for (const notification of data.notifications) {
      const error = standIn.errorsByToken.get(notification.tokens[0]);
      if (error) logs.push({ notif_id: notification.notif_id, type: 'failed-push', error });
      else standIn.deliveries.push(notification);
    }
    return response.json({ success: 'ok', counts: data.notifications.length, logs });
  });

  return standIn;
}
