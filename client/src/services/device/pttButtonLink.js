import {
  DISCONNECTED_FILTER,
  applyButtonEdge,
  createConnectedFilter,
  getPressDelayMs,
} from '../../domain/pttFilter';
import {findPttProfile} from '../../domain/pttProfiles';

const RECONNECT_DELAY_MS = 1000;

/**
 * Keeps one button connected until `close()` and reports its filtered presses. A disconnection and
 * `close()` both release a press. `onUnsupported` reports a device that matches no button profile.
 */
export const createPttButtonLink = ({
  bluetooth,
  deviceId,
  onConnectionChange,
  onPressChange,
  onUnsupported,
}) => {
  /** `{profile, previousBytes}`: one object per attempt, so that late results can be told apart. */
  let connection = null;
  let filter = DISCONNECTED_FILTER;
  let isPressed = false;
  let pressTimer = null;
  let reconnectTimer = null;

  const reportPress = () => {
    const delayMs = getPressDelayMs(filter, performance.now());
    clearTimeout(pressTimer);
    if (delayMs > 0) {
      pressTimer = setTimeout(reportPress, delayMs);
    }
    // Only changes are reported, so a button held through a safety closure does not reopen talk.
    if (isPressed !== (delayMs === 0)) {
      isPressed = !isPressed;
      onPressChange(isPressed);
    }
  };

  const endConnection = () => {
    clearTimeout(reconnectTimer);
    connection = null;
    filter = DISCONNECTED_FILTER;
    reportPress();
    onConnectionChange(false);
  };

  // Rejects if the library no longer knows the device, as after the adapter was switched off.
  const disconnectDevice = () =>
    bluetooth.disconnectDevice(deviceId).catch(() => {});

  const scheduleReconnection = () => {
    endConnection();
    reconnectTimer = setTimeout(connectDevice, RECONNECT_DELAY_MS);
  };

  const subscribeToButton = async attempt => {
    const characteristics = await bluetooth.connectDevice(deviceId);
    if (attempt !== connection) {
      return;
    }
    attempt.profile = findPttProfile(characteristics);
    if (!attempt.profile) {
      onUnsupported();
      throw new Error(`Device ${deviceId} has no push-to-talk characteristic`);
    }
    const {serviceUuid, characteristicUuid} = attempt.profile;
    await bluetooth.startNotifications(
      deviceId,
      serviceUuid,
      characteristicUuid,
    );
    if (attempt === connection) {
      filter = createConnectedFilter(performance.now());
      onConnectionChange(true);
    }
  };

  const connectDevice = () => {
    const attempt = {profile: null, previousBytes: []};
    connection = attempt;
    subscribeToButton(attempt).catch(() => {
      if (attempt === connection) {
        scheduleReconnection();
        disconnectDevice();
      }
    });
  };

  const handleValue = bytes => {
    const edge = connection.profile.decodeEdge(bytes, connection.previousBytes);
    connection.previousBytes = bytes;
    filter = applyButtonEdge(filter, edge, performance.now());
    reportPress();
  };

  const unsubscribe = bluetooth.subscribe(event => {
    if (event.deviceId !== deviceId) {
      return;
    }
    if (event.type === 'disconnected') {
      scheduleReconnection();
    } else if (event.type === 'value' && connection?.profile) {
      handleValue(event.bytes);
    }
  });
  connectDevice();

  return {
    close() {
      unsubscribe();
      endConnection();
      disconnectDevice();
    },
  };
};
