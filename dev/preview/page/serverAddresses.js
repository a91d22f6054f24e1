export const SERVER_URL = import.meta.env.VITE_SERVER_URL;

/** Null with the stub server, which has no console. */
export const CONSOLE_URL = import.meta.env.VITE_CONSOLE_URL;
