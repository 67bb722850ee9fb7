import { z } from 'zod';
import { api, failureOf, ONE_ATTEMPT } from '../../lib/api';
import { readSecret, writeSecret } from '../../lib/secrets';

const KEY = 'stock-voice-alert.tokens';
const MOST_RETIRED = 5;

const grantSchema = z.object({ server: z.string(), token: z.string() });
/** A token and the server that issued it. */
export type Grant = z.infer<typeof grantSchema>;

const keysSchema = z.object({
  current: grantSchema.optional(),
  /** Given up here, but not yet revoked on the server, which goes on pushing until it is. */
  retired: z.array(grantSchema).default([]),
});

/** Pins a request to one session, whatever the app signs in to meanwhile. */
export const under = ({ server, token }: Grant) => ({
  ...ONE_ATTEMPT,
  baseURL: server,
  headers: { Authorization: `Bearer ${token}` },
});

// The copy in memory is what requests use, since they cannot wait for the keychain.
let keys = keysSchema.parse({});

async function keep(next: typeof keys) {
  keys = next;
  await writeSecret(KEY, JSON.stringify(next));
}

export const keyring = {
  get current(): Grant | undefined {
    return keys.current;
  },

  async load(): Promise<void> {
    const text = await readSecret(KEY);
    keys = keysSchema.safeParse(JSON.parse(text ?? '{}')).data ?? keysSchema.parse({});
  },

  hold: (current: Grant): Promise<void> => keep({ ...keys, current }),

  /** Stops using the token at once, and revokes it as soon as its server can be reached. */
  async retire(grant = keys.current): Promise<void> {
    if (!grant) return;
    const current = keys.current === grant ? undefined : keys.current;
    await keep({ current, retired: [...keys.retired, grant].slice(-MOST_RETIRED) });
    void keyring.revokeRetired();
  },

  async revokeRetired(): Promise<void> {
    const revoke = async (grant: Grant) => {
      await api.post('/auth/logout', {}, under(grant)).catch((error: unknown) => {
        if (failureOf(error).cause !== 'unauthorized') throw error;
      });
      await keep({ ...keys, retired: keys.retired.filter((other) => other !== grant) });
    };
    await Promise.allSettled(keys.retired.map(revoke));
  },
};
