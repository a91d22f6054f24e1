export const resetStore = store =>
  store.setState(store.getInitialState(), true);
