import {expect, type FrameLocator, type Page} from '@playwright/test';

declare global {
  interface Window {
    peerConnections: RTCPeerConnection[];
  }
}

type Room = FrameLocator | Page;

// Software encoding and decoding slow every page down on a machine with few cores.
export const MEDIA_TIMEOUT_MS = 60_000;
const FRAME_COUNT_INCREASE = 10;

/** An init script that makes the page's connections available to `getInboundStats`. */
export const recordPeerConnections = () => {
  window.peerConnections = [];
  window.RTCPeerConnection = class extends RTCPeerConnection {
    constructor(configuration?: RTCConfiguration) {
      super(configuration);
      window.peerConnections.push(this);
    }
  };
};

/** Makes a joined page keep its connections and tracks, so that only the server can stop them. */
export const disableClientCleanup = (room: Room) =>
  room.locator('body').evaluate(() => {
    const {send} = WebSocket.prototype;
    WebSocket.prototype.send = function (data: Parameters<typeof send>[0]) {
      const isDisconnectPacket = String(data).startsWith('41/video');
      return isDisconnectPacket ? undefined : send.call(this, data);
    };
    // Answers Engine.IO's pings, so that the socket does not time out either.
    WebSocket.prototype.close = function () {
      this.onmessage = ({data}) => data === '2' && this.send('3');
    };
    RTCPeerConnection.prototype.close = () => {};
    RTCRtpSender.prototype.replaceTrack = async () => {};
    MediaStreamTrack.prototype.stop = () => {};
    Object.assign(window, {ReactNativeWebView: {postMessage: () => {}}});
  });

const getInboundStats = (room: Room, kind: 'audio' | 'video') =>
  room.locator('body').evaluate(async (_body, expectedKind) => {
    const reports = await Promise.all(
      window.peerConnections.map(connection => connection.getStats()),
    );
    const entries: RTCInboundRtpStreamStats[] = reports.flatMap(report => [
      ...report.values(),
    ]);
    return entries.filter(
      entry => entry.type === 'inbound-rtp' && entry.kind === expectedKind,
    );
  }, kind);

export const countPackets = async (room: Room, kind: 'audio' | 'video') =>
  (await getInboundStats(room, kind)).reduce(
    (sum, entry) => sum + (entry.packetsReceived ?? 0),
    0,
  );

/** Waits until `framesDecoded` has risen on `videoCount` separate streams. */
export const expectFramesToRise = async (room: Room, videoCount: number) => {
  const initialStats = await getInboundStats(room, 'video');
  const hasRisen = ({id, framesDecoded = 0}: RTCInboundRtpStreamStats) => {
    const initialCount =
      initialStats.find(entry => entry.id === id)?.framesDecoded ?? 0;
    return framesDecoded >= initialCount + FRAME_COUNT_INCREASE;
  };
  await expect
    .poll(async () => (await getInboundStats(room, 'video')).filter(hasRisen), {
      timeout: MEDIA_TIMEOUT_MS,
    })
    .toHaveLength(videoCount);
};

/** Waits until `getCount` stays the same while `referenceRoom` goes on decoding one video. */
export const expectCountToStop = (
  getCount: () => Promise<number>,
  referenceRoom: Room,
) =>
  expect(async () => {
    const initialCount = await getCount();
    await expectFramesToRise(referenceRoom, 1);
    expect(await getCount()).toBe(initialCount);
  }).toPass({timeout: MEDIA_TIMEOUT_MS});

/** Chromium's fake microphone only beeps, which is too short to count as speech. */
export const replaceMicrophoneWithTone = (room: Room) =>
  room.locator('body').evaluate(() => {
    const context = new AudioContext();
    const destination = context.createMediaStreamDestination();
    const oscillator = context.createOscillator();
    oscillator.connect(destination);
    oscillator.start();
    navigator.mediaDevices.getUserMedia = async () => destination.stream;
  });
