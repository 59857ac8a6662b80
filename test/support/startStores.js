import { createStores } from '../../src/stores/createStores';

/** Starts the app without its screens. Each property reads the current state of the store of that name. */
export async function startStores(device) {
  const stores = createStores(device);
  await stores.lifecycle.getState().start();
  const descriptors = Object.entries(stores).map(([name, store]) => [name, { get: store.getState }]);
  return Object.defineProperties({ stores }, Object.fromEntries(descriptors));
}

/** Resolves when the state of `store` satisfies `predicate`. */
export function waitForState(store, predicate) {
  return new Promise((resolve) => {
    const resolveIfSatisfied = (state) => predicate(state) && resolve();
    store.subscribe(resolveIfSatisfied);
    resolveIfSatisfied(store.getState());
  });
}

/** Resolves when the work that is waiting only on promises has finished. It needs real timers. */
export const flushPromises = () => new Promise((resolve) => setTimeout(resolve));
