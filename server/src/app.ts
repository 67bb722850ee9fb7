import Fastify from 'fastify';
import type { ZodTypeProvider } from 'fastify-type-provider-zod';
import { z } from 'zod';
import { accountsService } from './accounts/service';
import {
  type App,
  type ContextOptions,
  openContext,
  type ServerContext,
  type Service,
} from './context';
import { detectorsService } from './detectors/service';
import { ingestService } from './feed/ingestService';
import { registerBasics } from './http/basics';
import { sendError } from './http/errors';
import { commaList } from './http/queries';
import { webApp } from './http/webApp';
import { newsService } from './news/service';
import { picksService } from './picks/service';
import { barsRoutes } from './routes/bars';
import { clockRoutes } from './routes/clock';
import { healthRoutes } from './routes/health';
import { quotesRoutes } from './routes/quotes';
import { searchRoutes } from './routes/search';
import { readSettings } from './settings';
import { speechService } from './speech/service';

const MARKET_DATA = [healthRoutes, clockRoutes, searchRoutes, quotesRoutes, barsRoutes];
const SERVICES: Service[] = [
  ingestService,
  detectorsService,
  picksService,
  newsService,
  speechService,
  accountsService,
];

const proxySchema = z.union(
  [z.ipv4(), z.ipv6(), z.cidrv4(), z.cidrv6(), z.literal('loopback')],
  'Expected addresses, ranges such as 10.0.0.0/8, or loopback',
);

const settingsSchema = z.object({
  LOG_LEVEL: z.enum(['silent', 'error', 'warn', 'info', 'debug']).default('warn'),
  /** The addresses of reverse proxies whose `X-Forwarded-For` is believed. */
  TRUST_PROXY: commaList(proxySchema).optional(),
  /** From one address. A listener makes about 60, and a carrier may put 2,000 behind one. */
  RATE_LIMIT_PER_MINUTE: z.coerce.number().int().positive().default(600_000),
});

export interface AppOptions extends Omit<ContextOptions, 'onError'> {
  /** The areas to run beside the market-data routes. By default, all. */
  services?: Service[];
  /** Takes the failures of background work. By default they are logged. */
  onError?: (error: unknown) => void;
}

/** Builds the whole server, ready for requests but not yet listening. */
export async function buildApp(options: AppOptions): Promise<{ app: App; context: ServerContext }> {
  const { source, services = SERVICES } = options;
  const settings = readSettings(options.env, settingsSchema);
  const app = Fastify({
    logger: { level: settings.LOG_LEVEL, stream: process.stderr },
    trustProxy: settings.TRUST_PROXY ?? false,
    requestTimeout: 60_000,
    frameworkErrors: sendError,
  }).withTypeProvider<ZodTypeProvider>();
  const onError = options.onError ?? ((error: unknown) => app.log.error(error));
  const { context, close } = openContext({ ...options, onError });

  let closing = false;
  // A connection that stayed open after its held reply would keep the server from closing.
  app.addHook('onSend', (_request, reply, _payload, done) => {
    if (closing) void reply.header('connection', 'close');
    done();
  });
  app.addHook('preClose', async () => {
    closing = true;
    await source.stop?.();
    context.events.close();
    context.news.close();
  });
  app.addHook('onClose', close);
  try {
    await registerBasics(app, settings.RATE_LIMIT_PER_MINUTE);
    await source.prepare?.(context);
    for (const service of [...MARKET_DATA, ...services, webApp]) {
      await app.register(async (scope: App) => service(scope, context));
    }
    await app.ready();
    await source.start?.(context);
  } catch (error) {
    await app.close();
    throw error;
  }
  return { app, context };
}
