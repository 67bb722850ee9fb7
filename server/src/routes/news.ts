import { type NewsItem, newsKindSchema, servedNewsSchema } from '@stock-voice-alert/core/model';
import { z } from 'zod';
import type { App, ServerContext } from '../context';
import { errorSchema } from '../http/errors';
import { feedRoute, takeRows } from '../http/feedRoutes';
import { commaList, hangUpSignal, heldQuerySchema } from '../http/queries';
import type { NewsStore } from '../news/newsStore';
import { pushedItemSchema, takeNews } from '../news/pushedItems';

const newsQuerySchema = heldQuerySchema.extend({
  kind: commaList(newsKindSchema).optional().describe('Left out, it means every kind'),
});

export function newsRoutes(app: App, context: ServerContext, store: NewsStore): void {
  const { news, env } = context;
  app.get(
    '/news',
    {
      schema: {
        summary: 'News and live commentary, oldest first',
        tags: ['market'],
        querystring: newsQuerySchema,
        response: { 200: z.array(servedNewsSchema), '4xx': errorSchema },
      },
    },
    ({ query: { since, wait, kind } }, reply) => {
      const filter = (item: NewsItem) => !kind?.length || kind.includes(item.kind);
      return news.poll({ since, wait, filter, signal: hangUpSignal(reply) });
    },
  );

  app.post('/feed/news', feedRoute(env, 'Add news items', pushedItemSchema), async ({ body }) => {
    const receipt = takeRows(body, pushedItemSchema, (rows) => takeNews(context, rows));
    await store.save();
    return receipt;
  });
}
