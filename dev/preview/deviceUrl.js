/**
 * Returns the path of the device page.
 * @param {string} deviceId Selects the device's storage.
 * @param {{account?: {serverUrl: string, username: string, password: string}, hardware?: object}}
 *   launchOptions Applied once, before the app starts; a reload does not repeat them.
 */
export const buildDevicePath = (deviceId, launchOptions) =>
  `/device.html?id=${deviceId}#${encodeURIComponent(JSON.stringify(launchOptions))}`;

export const parseDeviceUrl = ({search, hash}) => ({
  deviceId: new URLSearchParams(search).get('id'),
  ...JSON.parse(decodeURIComponent(hash.slice(1)) || '{}'),
});
