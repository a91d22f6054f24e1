export const Route = Object.freeze({
  SERVER_SETUP: 'ServerSetup',
  SIGN_IN: 'SignIn',
  PANEL: 'Panel',
  CHAT_LIST: 'ChatList',
  CHAT_THREAD: 'ChatThread',
  PRESENCE: 'Presence',
  SETTINGS: 'Settings',
});
