import type { Service } from '../context';
import { feedMarketRoutes } from '../routes/feedMarket';
import { followClosures } from './closures';

export const ingestService: Service = (app, context) => {
  feedMarketRoutes(app, context);
  if (!['live', 'rehearsal'].includes(context.source.feed)) return;
  const { saved } = followClosures(context, (error) => app.log.error(error));
  app.addHook('onClose', saved);
};
