import {createStore} from 'zustand/vanilla';

import type {PageOptions} from '../../../src/services/videoRoomProtocol';

export type LocalMediaState = {
  hasMicrophone: boolean;
  hasCamera: boolean;
  /** Null while the microphone is off. */
  audioTrack: MediaStreamTrack | null;
  /** Null while the camera is off. */
  videoTrack: MediaStreamTrack | null;
  facingMode: 'user' | 'environment';
};

const VIDEO_CONSTRAINTS = {width: 640, height: 480, frameRate: 15};

/** Returns null when the device is denied, absent or in use by another app. */
const captureTrack = (
  constraints: MediaStreamConstraints,
): Promise<MediaStreamTrack | null> =>
  window.isSecureContext
    ? navigator.mediaDevices.getUserMedia(constraints).then(
        stream => stream.getTracks()[0],
        () => null,
      )
    : Promise.resolve(null);

/** The user's microphone and camera. A device that is off is released, not only silenced. */
export class LocalMedia {
  readonly store = createStore<LocalMediaState>(() => ({
    hasMicrophone: false,
    hasCamera: false,
    audioTrack: null,
    videoTrack: null,
    facingMode: 'user',
  }));

  // Captures run one at a time, so that a double tap leaves no track running.
  private queue = Promise.resolve();

  async start(options: PageOptions): Promise<void> {
    const {canUseMicrophone, canUseCamera} = options;
    this.store.setState({
      hasMicrophone: canUseMicrophone,
      hasCamera: canUseCamera,
    });
    await this.setMicrophoneOn(canUseMicrophone && options.isMicrophoneOn);
    await this.setCameraOn(canUseCamera && options.isCameraOn);
  }

  setMicrophoneOn(isOn: boolean): Promise<void> {
    return this.enqueue(async ({audioTrack: previousTrack, hasMicrophone}) => {
      previousTrack?.stop();
      const audioTrack = isOn ? await captureTrack({audio: true}) : null;
      audioTrack?.addEventListener('ended', () => this.setMicrophoneOn(false));
      return {audioTrack, hasMicrophone: isOn ? !!audioTrack : hasMicrophone};
    });
  }

  setCameraOn(isOn: boolean): Promise<void> {
    return this.enqueue(async state => {
      // Phones open only one camera at a time, so the previous track stops first.
      state.videoTrack?.stop();
      const video = {...VIDEO_CONSTRAINTS, facingMode: state.facingMode};
      const videoTrack = isOn ? await captureTrack({video}) : null;
      videoTrack?.addEventListener('ended', () => this.setCameraOn(false));
      return {videoTrack, hasCamera: isOn ? !!videoTrack : state.hasCamera};
    });
  }

  flipCamera(): Promise<void> {
    this.store.setState(({facingMode}) => ({
      facingMode: facingMode === 'user' ? 'environment' : 'user',
    }));
    return this.setCameraOn(true);
  }

  stop(): void {
    this.setMicrophoneOn(false);
    this.setCameraOn(false);
  }

  private enqueue(
    change: (state: LocalMediaState) => Promise<Partial<LocalMediaState>>,
  ): Promise<void> {
    this.queue = this.queue.then(async () =>
      this.store.setState(await change(this.store.getState())),
    );
    return this.queue;
  }
}
