import type {MediaOffer} from '../../../src/services/api/generated/types.gen';
import {sendRequest, type SignalingSocket} from '../signaling';

export type RemoteTrack = {feedId: string; track: MediaStreamTrack};

/** Receives every other participant's audio and video on one connection. */
export class Subscriber {
  private queue: Promise<RemoteTrack[]> = Promise.resolve([]);

  constructor(
    private readonly socket: SignalingSocket,
    private readonly connection: RTCPeerConnection,
  ) {}

  /** Answers offers in their order of arrival and returns the tracks of `offer`. */
  answerOffer(offer: MediaOffer): Promise<RemoteTrack[]> {
    this.queue = this.queue.then(() => this.negotiate(offer));
    return this.queue;
  }

  close(): void {
    this.connection.close();
  }

  private async negotiate({sdp, feedIdsByMid}: MediaOffer) {
    await this.connection.setRemoteDescription({type: 'offer', sdp});
    const answer = await this.connection.createAnswer();
    // Janus gets the answer first: it hangs up on a DTLS handshake whose fingerprint it lacks.
    await sendRequest(this.socket, 'media:answer', {sdp: answer.sdp ?? ''});
    await this.connection.setLocalDescription(answer);
    return this.connection.getTransceivers().flatMap(({mid, receiver}) => {
      const feedId = feedIdsByMid[mid ?? ''];
      return feedId ? [{feedId, track: receiver.track}] : [];
    });
  }
}
