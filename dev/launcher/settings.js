const DEFAULT_PORTS = {PORT: 3000, MEDIA_PORT: 40000, PREVIEW_PORT: 5173};

export const LOOPBACK_ADDRESS = '127.0.0.1';

export const readPort = settingName => {
  const port = Number(process.env[settingName] || DEFAULT_PORTS[settingName]);
  if (!Number.isInteger(port) || port < 1 || port > 65535) {
    throw new Error(`${settingName} must be a port number from 1 to 65535`);
  }
  return port;
};

/** Replaces a wildcard address, which browsers do not connect to, by the loopback address. */
export const getLocalUrl = url =>
  url.replace(/\/\/(0\.0\.0\.0|\[::\]):/, `//${LOOPBACK_ADDRESS}:`);
