import {sendRequest, type SignalingSocket} from '../signaling';
import type {LocalMediaState} from './LocalMedia';

const SIMULCAST_LAYERS: RTCRtpEncodingParameters[] = [
  {rid: 'h', maxBitrate: 500_000},
  {rid: 'l', maxBitrate: 150_000, scaleResolutionDownBy: 2},
];

/** Sends the user's audio and video. It negotiates once; turning a device off swaps its track. */
export class Publisher {
  private readonly audioSender: RTCRtpSender;
  private readonly videoSender: RTCRtpSender;

  constructor(
    private readonly socket: SignalingSocket,
    private readonly connection: RTCPeerConnection,
  ) {
    this.audioSender = connection.addTransceiver('audio', {
      direction: 'sendonly',
    }).sender;
    this.videoSender = connection.addTransceiver('video', {
      direction: 'sendonly',
      sendEncodings: SIMULCAST_LAYERS,
    }).sender;
  }

  /** No ICE candidate is sent: Janus learns the address from the connectivity checks. */
  async negotiate(): Promise<void> {
    const offer = await this.connection.createOffer();
    await this.connection.setLocalDescription(offer);
    const {sdp} = await sendRequest(this.socket, 'media:publish', {
      sdp: offer.sdp ?? '',
    });
    await this.connection.setRemoteDescription({type: 'answer', sdp});
  }

  async replaceTracks({audioTrack, videoTrack}: LocalMediaState) {
    await Promise.all([
      this.audioSender.replaceTrack(audioTrack),
      this.videoSender.replaceTrack(videoTrack),
    ]);
  }

  close(): void {
    this.connection.close();
  }
}
