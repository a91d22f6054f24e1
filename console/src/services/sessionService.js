import {clearSession, saveSession} from '../stores/sessionStore';
import {requestLogin, requestLogout} from './api/authRequests';
import {stopAllPublications} from './publishing/publicationService';
import {queryClient} from './queryClient';
import {connectRealtime} from './realtimeService';

export const signIn = async credentials => {
  const session = await requestLogin(credentials);
  queryClient.clear();
  saveSession(session);
};

/** Removes the local session even if the server cannot be reached to revoke it. */
export const signOut = async () => {
  await Promise.allSettled([requestLogout()]);
  clearSession();
};

/** Starts what runs for as long as a session exists, and returns the function that stops it. */
export const startSessionServices = () => {
  const disconnectRealtime = connectRealtime();
  return () => {
    disconnectRealtime();
    stopAllPublications();
  };
};
