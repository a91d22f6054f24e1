import {create} from 'zustand';
import {persist} from 'zustand/middleware';

const STORAGE_KEY = 'cuedial.console.session';

/** `signOutMessage` tells the user on the sign-in page why the session ended. */
export const useSessionStore = create(
  persist(() => ({session: null, signOutMessage: null}), {
    name: STORAGE_KEY,
    partialize: ({session}) => ({session}),
  }),
);

export const getSession = () => useSessionStore.getState().session;

export const saveSession = session =>
  useSessionStore.setState({session, signOutMessage: null});

export const clearSession = (signOutMessage = null) => {
  if (getSession()) {
    useSessionStore.setState({session: null, signOutMessage});
  }
};

// Tabs share one session, and a refresh in one tab replaces the tokens of all.
window.addEventListener('storage', event => {
  if (event.key === STORAGE_KEY) {
    useSessionStore.persist.rehydrate();
  }
});
