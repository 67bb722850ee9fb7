import { marketClockSchema } from '@stock-voice-alert/core/model';
import type { Service } from '../context';

export const clockRoutes: Service = (app, { market }) => {
  const schema = {
    summary: 'Market time, phase, next opening, and whether the market is live',
    tags: ['market'],
    response: { 200: marketClockSchema },
  };
  app.get('/clock', { schema }, () => market.describeClock());
};
