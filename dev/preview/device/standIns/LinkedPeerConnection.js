import {selectIsLinkUp} from './network';

/**
 * A peer connection on the simulated link. A page cannot drop UDP, so while the link is down this
 * stops sending RTP and freezes the statistics, and the speaker discards what is received.
 */
export class LinkedPeerConnection extends RTCPeerConnection {
  #frozenReport = null;
  #unsubscribe;

  constructor(configuration, hardware) {
    super(configuration);
    this.#unsubscribe = hardware.subscribe(selectIsLinkUp, isLinkUp =>
      this.#applyLinkState(isLinkUp),
    );
  }

  getStats(selector) {
    return this.#frozenReport ?? super.getStats(selector);
  }

  close() {
    this.#unsubscribe();
    super.close();
  }

  #applyLinkState(isLinkUp) {
    this.#frozenReport = isLinkUp ? null : super.getStats();
    for (const sender of this.getSenders().filter(({track}) => track)) {
      const parameters = sender.getParameters();
      for (const encoding of parameters.encodings) {
        encoding.active = isLinkUp;
      }
      // Rejects if the app closes the connection in response to the same network change.
      sender.setParameters(parameters).catch(() => {});
    }
  }
}
