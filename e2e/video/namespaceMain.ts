// Runs Janus and Chromium in the namespace of `startMediaNamespace`, until stdin closes.
import {execSync} from 'node:child_process';
import {once} from 'node:events';
import net from 'node:net';
import path from 'node:path';
import {chromium, expect} from '@playwright/test';

import {startJanus} from '../../dev/janus/janusProcess';
import {LAUNCH_OPTIONS} from '../support/chromium';
import {E2E_STACK} from '../support/stack';
import {BROWSER_PORT, FAKE_DEVICE_ARGS} from './namespace';
import {getLoopbackAddress, getSocketAddress, startRelay} from './relay';

const MEDIA_ADDRESS = '198.51.100.1';

// Janus ignores loopback, so media needs an interface. Both ends of it stay in the namespace.
const NETWORK_COMMANDS = [
  'link set lo up',
  'link add media0 type veth peer name media1',
  `address add ${MEDIA_ADDRESS}/24 dev media0`,
  'link set media0 up',
  'link set media1 up',
];

const [, , directory = ''] = process.argv;
const {apiPort, previewPort, janusPort} = E2E_STACK;

const waitForJanus = () =>
  expect(async () => {
    const connection = net.connect(getLoopbackAddress(janusPort));
    await once(connection, 'connect');
    connection.destroy();
  }).toPass({timeout: 30_000});

const startRelays = async () => {
  for (const port of [apiPort, previewPort]) {
    await startRelay(
      getLoopbackAddress(port),
      getSocketAddress(directory, port),
    );
  }
  for (const port of [janusPort, BROWSER_PORT]) {
    await startRelay(
      getSocketAddress(directory, port),
      getLoopbackAddress(port),
    );
  }
};

const runProcesses = async () => {
  execSync('ip -batch -', {input: NETWORK_COMMANDS.join('\n')});
  const janus = startJanus({
    port: janusPort,
    mediaAddress: MEDIA_ADDRESS,
    configDirectory: path.join(directory, 'janus'),
  });
  process.on('exit', () => janus.kill('SIGKILL'));
  const browserServer = await chromium.launchServer({
    ...LAUNCH_OPTIONS,
    args: [...LAUNCH_OPTIONS.args, ...FAKE_DEVICE_ARGS],
    host: '127.0.0.1',
    port: BROWSER_PORT,
  });
  await Promise.all([waitForJanus(), startRelays()]);
  process.send?.(browserServer.wsEndpoint());

  await once(process.stdin.resume(), 'end');
  await browserServer.close();
  process.exit();
};

runProcesses();
