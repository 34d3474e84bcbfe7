import { HttpsError, onCall } from 'firebase-functions/https';
import RateLimiterMemory from 'rate-limiter-flexible/lib/RateLimiterMemory.js';
import { refusals } from './locales/refusals.js';
import { LIMITS } from './rules/limits.js';
import { Refusal, refuseUnless } from './rules/refusal.js';

const MOST_INPUT_CHARS = 50_000;
// gRPC's DEADLINE_EXCEEDED, ABORTED and UNAVAILABLE: the database was busy, so a retry can work.
const PASSING_FAULTS = [4, 10, 14];

const STATUS_BY_REASON = {
  invalid_input: 'invalid-argument',
  input_too_large: 'invalid-argument',
  image_not_allowed: 'invalid-argument',
  end_too_soon: 'invalid-argument',
  end_too_late: 'invalid-argument',
  sign_in_required: 'unauthenticated',
  too_frequent: 'resource-exhausted',
  daily_limit: 'resource-exhausted',
  busy: 'unavailable',
};

function toHttpsError({ reason, details }) {
  const message =
    refusals[reason] +
    (details?.field ? `: ${details.field} (${details.problem})` : '');
  return new HttpsError(
    STATUS_BY_REASON[reason] ?? 'failed-precondition',
    message,
    {
      ...details,
      reason,
    },
  );
}

function checkInput(schema, data) {
  refuseUnless(
    JSON.stringify(data).length <= MOST_INPUT_CHARS,
    'input_too_large',
  );
  try {
    return schema.validateSync(data, {
      stripUnknown: true,
      disableStackTrace: true,
    });
  } catch (error) {
    throw new Refusal('invalid_input', {
      field: error.path || 'data',
      problem: error.errors?.[0].code ?? 'invalid',
    });
  }
}

/**
 * Makes a call of a module that exports `schema` and `run(input, caller)`. The module is loaded on
 * first use, so an instance holds only its own call's code. An `open` call takes guests too.
 */
export function callable(load, { clock, open = false, perMinute, ...runtime }) {
  const limiter = new RateLimiterMemory({
    points: perMinute ?? LIMITS.perMinute[open ? 'openCalls' : 'calls'],
    duration: 60,
  });
  let loading;

  return onCall(runtime, async ({ auth, data, rawRequest }) => {
    const now = clock();
    try {
      refuseUnless(open || auth, 'sign_in_required');
      await limiter.consume(auth?.uid ?? rawRequest.ip).catch(() => {
        throw new Refusal('too_frequent');
      });
      const { schema, run } = await (loading ??= load());
      const caller = { uid: auth?.uid, email: auth?.token.email ?? null, now };
      return (await run(checkInput(schema, data ?? {}), caller)) ?? {};
    } catch (error) {
      if (error instanceof Refusal) throw toHttpsError(error);
      if (PASSING_FAULTS.includes(error.code))
        throw toHttpsError({ reason: 'busy' });
      throw error;
    }
  });
}
