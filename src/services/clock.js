// The server's time. The phone's own clock may be minutes wrong.
import { MINUTE } from '@klubbslag/functions/rules/time';
import { useQuery } from '@tanstack/react-query';
import { useEffect, useSyncExternalStore } from 'react';
import { call } from '.';
import { PINNED } from './cache';

const TICK_MS = 250;
const LONGEST_WAY_BACK_MS = 200;

const subscribers = new Set();
let offset = 0;
let lastTick = Date.now();

export const serverNow = () => Date.now() + offset;

function tick() {
  lastTick = serverNow();
  subscribers.forEach(notify => notify());
}

function subscribe(notify) {
  subscribers.add(notify);
  return () => subscribers.delete(notify);
}

/** `select(now)` gives a primitive; the component redraws only when that changes. */
export const useClock = select =>
  useSyncExternalStore(subscribe, () => select(lastTick));

async function measureOffset() {
  const askedAt = Date.now();
  const { now } = await call('serverTime');
  // A slow answer is mostly a cold start, which comes before the server reads its clock.
  const wayBack = Math.min((Date.now() - askedAt) / 2, LONGEST_WAY_BACK_MS);
  return Math.round(now + wayBack - Date.now());
}

export function useClockSync() {
  const { data: measured = 0 } = useQuery({
    ...PINNED,
    queryKey: ['clockOffset'],
    queryFn: measureOffset,
    // A clock that was set back would make the last answer look fresh.
    refetchOnWindowFocus: 'always',
    refetchOnReconnect: 'always',
    retry: 3,
    refetchInterval: 5 * MINUTE,
  });
  useEffect(() => {
    offset = measured;
    tick();
    const timer = setInterval(tick, TICK_MS);
    return () => clearInterval(timer);
  }, [measured]);
}
