import {createStore, type StoreApi} from 'zustand/vanilla';

import {createNetworkError} from '../../../src/services/api/ApiError';
import type {
  CallJoinResult,
  CallRoster,
} from '../../../src/services/api/generated/types.gen';
import {postToApp} from '../hostApp';
import type {LocalMedia} from '../media/LocalMedia';
import {createPeerConnection} from '../media/peerConnection';
import {Publisher} from '../media/Publisher';
import {Subscriber} from '../media/Subscriber';
import {sendRequest, type SignalingSocket} from '../signaling';
import {
  applyRoster,
  applySpeakerChange,
  getOwnParticipant,
  selectSubscription,
  type CallState,
} from './callState';

const HEARTBEAT_INTERVAL_MS = 10_000;

/** Keeps the state, the local devices and the media connections of a joined call in step. */
export class Call {
  readonly store: StoreApi<CallState>;
  private readonly publisher: Publisher;
  private readonly subscriber: Subscriber;
  private cleanups: (() => void)[] = [];

  constructor(
    readonly socket: SignalingSocket,
    readonly localMedia: LocalMedia,
    {userId, roster, iceServers}: CallJoinResult,
    private readonly onFailure: (error: unknown) => void,
  ) {
    this.store = createStore<CallState>(() => ({
      ownUserId: userId,
      roster,
      remoteTracks: [],
      talkingFeedIds: [],
      recentSpeakerFeedIds: [],
    }));
    const createConnection = () => createPeerConnection(iceServers, onFailure);
    this.publisher = new Publisher(socket, createConnection());
    this.subscriber = new Subscriber(socket, createConnection());
  }

  async start(): Promise<void> {
    const heartbeatTimer = setInterval(
      () => this.sendHeartbeat().catch(this.onFailure),
      HEARTBEAT_INTERVAL_MS,
    );
    this.cleanups = [
      () => clearInterval(heartbeatTimer),
      this.store.subscribe(this.handleStateChange),
      this.localMedia.store.subscribe(() =>
        this.sendDeviceState().catch(this.onFailure),
      ),
    ];
    this.listenToServer();
    this.applyAdminMute();
    await Promise.all([this.sendDeviceState(), this.sendSubscription()]);
    const {hasMicrophone, hasCamera} = this.localMedia.store.getState();
    if (hasMicrophone || hasCamera) {
      await this.publisher.negotiate();
    }
  }

  close(): void {
    this.cleanups.forEach(cleanup => cleanup());
    this.publisher.close();
    this.subscriber.close();
  }

  private listenToServer(): void {
    const {socket, store, onFailure} = this;
    socket.on('call:roster', this.handleRoster);
    socket.on('media:feeds', () => this.sendSubscription().catch(onFailure));
    socket.on('media:speaker', change =>
      store.setState(state => applySpeakerChange(state, change)),
    );
    socket.on('media:offer', offer =>
      this.subscriber
        .answerOffer(offer)
        .then(remoteTracks => store.setState({remoteTracks}), onFailure),
    );
    // A refused heartbeat gives the reason. An accepted one means that only Janus was lost.
    socket.on('media:closed', () =>
      this.sendHeartbeat().then(
        () => onFailure(createNetworkError('The Janus session was closed')),
        onFailure,
      ),
    );
  }

  private handleRoster = (roster: CallRoster): void =>
    this.store.setState(state => applyRoster(state, roster));

  private handleStateChange = (state: CallState, previous: CallState): void => {
    this.applyAdminMute();
    if (
      JSON.stringify(selectSubscription(state)) !==
      JSON.stringify(selectSubscription(previous))
    ) {
      this.sendSubscription().catch(this.onFailure);
    }
  };

  /** Turns the microphone off too, so that lifting the mute does not broadcast unannounced. */
  private applyAdminMute(): void {
    const isMuted = getOwnParticipant(this.store.getState())?.isMuted;
    if (isMuted && this.localMedia.store.getState().audioTrack) {
      this.localMedia.setMicrophoneOn(false);
    }
  }

  private async sendHeartbeat(): Promise<void> {
    this.handleRoster(await sendRequest(this.socket, 'call:heartbeat', {}));
  }

  private async sendSubscription(): Promise<void> {
    const subscription = selectSubscription(this.store.getState());
    await sendRequest(this.socket, 'media:subscribe', subscription);
  }

  private async sendDeviceState(): Promise<void> {
    const tracks = this.localMedia.store.getState();
    const deviceState = {
      isMicrophoneOn: tracks.audioTrack !== null,
      isCameraOn: tracks.videoTrack !== null,
    };
    postToApp({type: 'joined', deviceState});
    await this.publisher.replaceTracks(tracks);
    await sendRequest(this.socket, 'participant:update', deviceState);
  }
}
