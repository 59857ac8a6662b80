/**
 * Settles like `promise`, or rejects as soon as `signal` aborts. An aborted expo-file-system download (Android)
 * or expo/fetch body (iOS) can stay pending for ever, so no caller waits for the operation itself to end.
 */
export function rejectOnAbort(promise, signal) {
  return new Promise((resolve, reject) => {
    const handleAbort = () => reject(new Error('The operation was aborted'));
    if (signal.aborted) handleAbort();
    signal.addEventListener('abort', handleAbort);
    promise.then(resolve, reject).finally(() => signal.removeEventListener('abort', handleAbort));
  });
}

export function waitForDelay(delayMs, signal) {
  let timer;
  const delay = new Promise((resolve) => (timer = setTimeout(resolve, delayMs)));
  return rejectOnAbort(delay, signal).finally(() => clearTimeout(timer));
}

export async function waitUntilOnline(network, signal) {
  let unsubscribe;
  const reconnection = new Promise((resolve) => (unsubscribe = network.subscribe((isOnline) => isOnline && resolve())));
  try {
    if (!(await network.isOnline())) await rejectOnAbort(reconnection, signal);
  } finally {
    unsubscribe();
  }
}
