import {spawn, spawnSync, type ChildProcess} from 'node:child_process';
import {mkdirSync, readdirSync, readFileSync, writeFileSync} from 'node:fs';
import {networkInterfaces} from 'node:os';
import path from 'node:path';

type JanusOptions = {
  /** Port of the signaling WebSocket, which listens on 127.0.0.1 only. */
  port: number;
  /** The one local IPv4 address that carries media. Janus cannot use loopback for it. */
  mediaAddress: string;
  /** Receives the configuration files rendered from `templates/`. */
  configDirectory: string;
};

const TEMPLATE_DIRECTORY = path.join(__dirname, 'templates');
const API_SECRET = 'development-janus-api-secret';
const ADMIN_KEY = 'development-janus-admin-key';

// Janus loads every installed module unless its file name is on a deny list.
const UNUSED_MODULES = [
  ...['audiobridge', 'duktape', 'echotest', 'lua', 'nosip', 'recordplay'],
  ...['sip', 'streaming', 'textroom', 'videocall', 'voicemail'],
  ...['http', 'mqtt', 'nanomsg', 'pfunix', 'rabbitmq', 'jsonlog'],
];
const LIBRARY_SUFFIXES =
  process.platform === 'darwin'
    ? ['.dylib', '.0.dylib', '.1.dylib', '.2.dylib']
    : ['.so'];

export const isJanusInstalled = (): boolean =>
  spawnSync('janus', ['--help']).error === undefined;

/** Returns JANUS_MEDIA_ADDRESS, or else the first IPv4 address that is not loopback. */
export const findMediaAddress = (): string | undefined =>
  process.env.JANUS_MEDIA_ADDRESS ??
  Object.values(networkInterfaces())
    .flat()
    .find(entry => entry?.family === 'IPv4' && !entry.internal)?.address;

/** Returns the server settings for a Janus that `startJanus` runs on `port`. */
export const getJanusEnvironment = (port: number): Record<string, string> => ({
  JANUS_URL: `ws://127.0.0.1:${port}`,
  JANUS_API_SECRET: API_SECRET,
  JANUS_ADMIN_KEY: ADMIN_KEY,
});

const writeConfiguration = (options: JanusOptions): void => {
  const values: Record<string, string> = {
    port: String(options.port),
    mediaAddress: options.mediaAddress,
    apiSecret: API_SECRET,
    adminKey: ADMIN_KEY,
    disabledLibraries: UNUSED_MODULES.flatMap(name =>
      LIBRARY_SUFFIXES.map(suffix => `libjanus_${name}${suffix}`),
    ).join(','),
  };
  mkdirSync(options.configDirectory, {recursive: true});
  for (const fileName of readdirSync(TEMPLATE_DIRECTORY)) {
    let text = readFileSync(path.join(TEMPLATE_DIRECTORY, fileName), 'utf8');
    for (const [name, value] of Object.entries(values)) {
      text = text.replaceAll(`{{${name}}}`, value);
    }
    writeFileSync(path.join(options.configDirectory, fileName), text);
  }
};

export const startJanus = (options: JanusOptions): ChildProcess => {
  writeConfiguration(options);
  return spawn('janus', [`--configs-folder=${options.configDirectory}`], {
    stdio: ['ignore', 'inherit', 'inherit'],
  });
};
