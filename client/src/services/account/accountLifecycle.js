/**
 * Runs the optional `start(account)` of each service in order when an account signs in, and the
 * `stop()` of those that started, in reverse order, when it signs out.
 */
export const createAccountLifecycle = ({services, onError}) => {
  const startedServices = [];
  let activeAccount = null;
  let pendingStart = Promise.resolve();

  const stopStartedServices = () => {
    while (startedServices.length > 0) {
      try {
        startedServices.pop().stop?.();
      } catch (error) {
        onError(error);
      }
    }
  };

  const startInOrder = async account => {
    for (const service of services) {
      if (activeAccount !== account) {
        break;
      }
      try {
        await service.start?.(account);
      } catch (error) {
        // A failed accessory, such as Bluetooth, must not keep the intercom from connecting.
        onError(error);
      }
      startedServices.push(service);
    }
    if (activeAccount !== account) {
      stopStartedServices();
    }
  };

  return {
    startServices(account) {
      activeAccount = account;
      pendingStart = pendingStart.then(() => startInOrder(account));
    },
    stopServices() {
      activeAccount = null;
      stopStartedServices();
    },
  };
};
