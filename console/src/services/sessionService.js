import {clearSession, saveSession} from '../stores/sessionStore';
import {requestLogin, requestLogout} from './api/authRequests';
import {stopAllPublications} from './publishing/publicationService';
import {queryClient} from './queryClient';

export const signIn = async credentials => {
  const session = await requestLogin(credentials);
  queryClient.clear();
  saveSession(session);
};

/** Removes the local session even if the server cannot be reached to revoke it. */
export const signOut = async () => {
  stopAllPublications();
  await Promise.allSettled([requestLogout()]);
  clearSession();
};
