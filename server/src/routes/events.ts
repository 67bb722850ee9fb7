import { channelSchema, servedEventSchema, type MarketEvent } from '@stock-voice-alert/core/model';
import { z } from 'zod';
import type { App, ServerContext } from '../context';
import { completeEvent, readyMadeSchema } from '../detectors/readyMade';
import { MOST_EVENTS, selection } from '../detectors/selection';
import type { Rejection } from '../feed/marketState';
import { errorSchema } from '../http/errors';
import { feedRoute, takeRows } from '../http/feedRoutes';
import { commaList, hangUpSignal, heldQuerySchema, stockKeysQuery } from '../http/queries';

const eventsQuerySchema = heldQuerySchema.extend({
  channels: commaList(channelSchema).optional().describe('Left out, it means every channel'),
  codes: stockKeysQuery.optional().describe("Only these stocks' events, and their sectors'"),
  wholeMarket: commaList(channelSchema)
    .optional()
    .describe('The channels that `codes` does not narrow'),
});

export function eventRoutes(app: App, { market, events, env }: ServerContext): void {
  app.get(
    '/events',
    {
      schema: {
        summary: 'Anomaly events, oldest first',
        description: `The newest ${MOST_EVENTS} of the stocks in \`codes\`, and as many of the rest.`,
        tags: ['market'],
        querystring: eventsQuerySchema,
        response: { 200: z.array(servedEventSchema), '4xx': errorSchema },
      },
    },
    async ({ query: { since, wait, ...interest } }, reply) => {
      const { wants, bounded } = selection(interest, market.stocks);
      return bounded(
        await events.poll({ since, wait, filter: wants, signal: hangUpSignal(reply) }),
      );
    },
  );

  app.post('/feed/events', feedRoute(env, 'Add ready-made events', readyMadeSchema), ({ body }) =>
    takeRows(body, readyMadeSchema, (rows) => {
      const whole: MarketEvent[] = [];
      const rejected: Rejection[] = [];
      rows.forEach((row, index) => {
        const event = completeEvent(row, market);
        if (typeof event === 'string') rejected.push({ index, message: event });
        else whole.push(event);
      });
      return { stale: whole.length - events.add(whole).length, rejected };
    }),
  );
}
