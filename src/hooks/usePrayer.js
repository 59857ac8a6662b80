import { useEffect, useState } from 'react';

import { useLibrary } from '../stores/hooks';

/**
 * Returns the prayer with its texts, or null while it loads and when the library lacks it. It is read again after a
 * catalog update. A read error goes to the screen's error boundary.
 */
export function usePrayer(prayerId) {
  const summary = useLibrary((state) => state.prayersById.get(prayerId));
  const loadPrayer = useLibrary((state) => state.loadPrayer);
  const [{ prayer, error }, setResult] = useState({});

  useEffect(() => {
    if (!summary) return undefined;
    let isCurrent = true;
    loadPrayer(summary.id).then(
      (loadedPrayer) => isCurrent && setResult({ prayer: loadedPrayer }),
      (loadError) => isCurrent && setResult({ error: loadError }),
    );
    return () => {
      isCurrent = false;
    };
  }, [summary, loadPrayer]);

  if (error) throw error;
  return summary && prayer?.id === prayerId ? prayer : null;
}
