import {selectIsLinkUp} from './network';

/** Returns a function that runs a transfer at once or, as TCP does, in order when the link is up. */
const createTransferQueue = hardware => {
  const pendingTransfers = [];
  const flushTransfers = () => {
    while (selectIsLinkUp(hardware.getState()) && pendingTransfers.length > 0) {
      pendingTransfers.shift()();
    }
  };
  hardware.subscribe(selectIsLinkUp, flushTransfers);
  return transfer => {
    pendingTransfers.push(transfer);
    flushTransfers();
  };
};

const createWebSocketClass = (BrowserWebSocket, {queueTransfer, hasRoute}) =>
  class extends EventTarget {
    #socket = null;
    #isClosed = false;

    constructor(url, protocols) {
      super();
      if (hasRoute()) {
        queueTransfer(() => this.#connectSocket(url, protocols));
      } else {
        setTimeout(() => this.#deliverEvent(new Event('error')));
      }
    }

    send(data) {
      queueTransfer(() => {
        if (this.#socket.readyState === BrowserWebSocket.OPEN) {
          this.#socket.send(data);
        }
      });
    }

    close() {
      this.#isClosed = true;
      queueTransfer(() => this.#socket?.close());
    }

    #connectSocket(url, protocols) {
      if (this.#isClosed) {
        return;
      }
      this.#socket = new BrowserWebSocket(url, protocols);
      for (const type of ['open', 'message', 'error', 'close']) {
        this.#socket.addEventListener(type, event =>
          queueTransfer(() =>
            this.#deliverEvent(new event.constructor(type, event)),
          ),
        );
      }
    }

    #deliverEvent(event) {
      this[`on${event.type}`]?.(event);
      this.dispatchEvent(event);
    }
  };

const createRequestClass = (BrowserRequest, {queueTransfer, hasRoute}) =>
  class extends BrowserRequest {
    send(body) {
      let hasFailed = false;
      const failRequest = eventType => {
        hasFailed = true;
        this.dispatchEvent(new ProgressEvent(eventType));
      };
      if (!hasRoute()) {
        setTimeout(failRequest, 0, 'error');
        return;
      }
      // The browser's own timeout starts only when the request is sent.
      const timer =
        this.timeout > 0 && setTimeout(failRequest, this.timeout, 'timeout');
      queueTransfer(() => {
        clearTimeout(timer);
        if (!hasFailed && this.readyState === BrowserRequest.OPENED) {
          super.send(body);
        }
      });
    }
  };

/**
 * Replaces the two network globals that React Native provides with versions that exchange nothing
 * while the simulated link is down. The server then sees what it sees of a real phone: silence.
 */
export const installNetworkLink = hardware => {
  const link = {
    queueTransfer: createTransferQueue(hardware),
    hasRoute: () => hardware.getState().network !== 'disconnected',
  };
  window.WebSocket = createWebSocketClass(WebSocket, link);
  window.XMLHttpRequest = createRequestClass(XMLHttpRequest, link);
};
