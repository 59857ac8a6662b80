import { useEffect, useMemo, useState } from 'react';
import { AppState } from 'react-native';

import { getIstDate } from '../engine/istDate';
import { findCity } from '../services/cities';
import { getLivePanchang, getNextMidnight, getNextRefresh } from '../services/panchang';
import { useSettings } from '../stores/hooks';

/** Calls `setNow` at `refreshAt` and on each return to the foreground, where timers may have been suspended. */
function useRefresh(now, setNow, refreshAt) {
  useEffect(() => {
    const refreshNow = () => setNow(Date.now());
    const timer = setTimeout(refreshNow, Math.max(1, refreshAt - Date.now()));
    const subscription = AppState.addEventListener('change', (appState) => appState === 'active' && refreshNow());
    return () => {
      clearTimeout(timer);
      subscription.remove();
    };
  }, [now, setNow, refreshAt]);
}

export const useCity = () => findCity(useSettings((state) => state.cityId));

/** Returns the date in IST, and re-renders when it changes. */
export function useToday() {
  const [now, setNow] = useState(Date.now);
  useRefresh(now, setNow, getNextMidnight(now));
  return getIstDate(now);
}

/** Returns `{ now, city, today, current }` (see `getLivePanchang`), renewed at each boundary and each minute. */
export function useLivePanchang() {
  const city = useCity();
  const [now, setNow] = useState(Date.now);
  const live = useMemo(() => ({ now, city, ...getLivePanchang(now, city) }), [now, city]);
  useRefresh(now, setNow, getNextRefresh(now, live));
  return live;
}
