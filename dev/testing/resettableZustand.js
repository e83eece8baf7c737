// Stores are module state, so they would outlive a test. This `create` records each one.
const zustand = jest.requireActual('zustand');

const resetFunctions = [];

function create(initializer) {
  const store = zustand.create(initializer);
  const { subscribe } = store;
  const unsubscribeFunctions = [];

  store.subscribe = (listener) => {
    const unsubscribe = subscribe(listener);
    unsubscribeFunctions.push(unsubscribe);
    return unsubscribe;
  };
  resetFunctions.push(() => {
    for (const unsubscribe of unsubscribeFunctions) unsubscribe();
    store.setState(store.getInitialState(), true);
  });
  return store;
}

function resetStores() {
  for (const resetStore of resetFunctions) resetStore();
}

module.exports = { ...zustand, create, resetStores };
