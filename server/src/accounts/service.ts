import { z } from 'zod';
import type { App, Service } from '../context';
import { standDuty } from '../push/duty';
import { ntfySender } from '../push/ntfy';
import { localSender } from '../push/sender';
import { accountRoutes } from '../routes/account';
import { authRoutes } from '../routes/auth';
import { documentRoutes } from '../routes/documents';
import { pushRoutes } from '../routes/push';
import { readSettings } from '../settings';
import { Connection } from '../storage/connection';
import { requireSignIn } from './guard';

const webAddress = z
  .url({ protocol: /^https?$/, error: 'Not an http or https address', abort: true })
  .refine((url) => !/[@?#]/.test(url), 'Give the bare address, and any access token as NTFY_TOKEN');

const settingsSchema = z.object({
  DATABASE_URL: z
    .string()
    .regex(/^postgres(ql)?:\/\//, 'Must begin with postgres://')
    .optional(),
  NTFY_URL: webAddress.optional(),
  NTFY_PUBLIC_URL: webAddress.optional(),
  NTFY_TOKEN: z.string().trim().optional(),
  /** How long an open app has to report a trigger before it is pushed. */
  PUSH_GRACE_SECONDS: z.coerce.number().min(0).max(60).default(4),
});

/** The innermost cause: the outer ones hold a query and its parameters, which are users' data. */
const causeOf = (error: unknown): string =>
  error instanceof Error && error.cause ? causeOf(error.cause) : String(error);

export const accountsService: Service = async (app, context) => {
  const { market, dataDir, env, warnings } = context;
  const settings = readSettings(env, settingsSchema);
  const warnOf = (topic: string, trouble: string) => (error: unknown) => {
    if (error === undefined) return void warnings.delete(topic);
    if (!warnings.has(topic)) app.log.error(`${trouble}: ${causeOf(error)}`);
    warnings.set(topic, `${trouble}. The server's log has the cause.`);
  };

  const connection = new Connection({
    dataDir,
    databaseUrl: settings.DATABASE_URL,
    onTrouble: warnOf('storage', 'The account database cannot be opened'),
  });
  const sender = settings.NTFY_URL
    ? ntfySender({
        url: settings.NTFY_URL,
        publicUrl: settings.NTFY_PUBLIC_URL ?? settings.NTFY_URL,
        accessToken: settings.NTFY_TOKEN,
      })
    : localSender((line) => app.log.warn(line));

  authRoutes(app, connection);
  await app.register(async (signedIn: App) => {
    requireSignIn(signedIn, connection);
    accountRoutes(signedIn);
    documentRoutes(signedIn, market.clock.feed);
    pushRoutes(signedIn, sender);
  });

  const stop = new AbortController();
  const duty = standDuty(
    {
      connection,
      context,
      sender,
      graceSeconds: settings.PUSH_GRACE_SECONDS,
      onAttempt: warnOf('push', 'Pushes are failing'),
      onTrouble: warnOf('judge', "Accounts' alerts are not being judged"),
    },
    stop.signal,
  );
  app.addHook('onClose', async () => {
    stop.abort();
    await duty;
    await connection.close();
  });
};
