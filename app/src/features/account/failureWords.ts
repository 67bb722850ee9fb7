import type { StringKey } from '../../i18n';
import { failureOf, type FailureCause } from '../../lib/api';

const WORDS: Partial<Record<FailureCause, StringKey<'account'>>> = {
  unauthorized: 'wrongPassword',
  conflict: 'nameTaken',
  rateLimited: 'tooManyTries',
  noAddress: 'noAddress',
  unreachable: 'unreachable',
  timeout: 'unreachable',
};

export const failureWords = (error: unknown): StringKey<'account'> =>
  WORDS[failureOf(error).cause] ?? 'serverFault';
