import {spawn, spawnSync} from 'node:child_process';
import {once} from 'node:events';
import {mkdtempSync, rmSync} from 'node:fs';
import {tmpdir} from 'node:os';
import path from 'node:path';

import {isJanusInstalled} from '../../dev/janus/janusProcess';
import {E2E_STACK} from '../support/stack';
import {
  getLoopbackAddress,
  getSocketAddress,
  startRelay,
  type Relay,
} from './relay';

export const BROWSER_PORT = E2E_STACK.janusPort + 1;
export const FAKE_DEVICE_ARGS = [
  '--use-fake-device-for-media-stream=fps=5',
  '--deny-permission-prompts',
];

const UNSHARE_ARGS = ['--user', '--map-root-user', '--net'];

export type MediaNamespace = {
  browserEndpoint: string;
  /** Between Chromium and the API. */
  apiRelay: Relay;
  /** Between the API and Janus. */
  janusRelay: Relay;
  close(): Promise<void>;
};

/** Returns why this machine cannot run media tests, or undefined when it can. */
export const findMissingRequirement = (): string | undefined => {
  if (!isJanusInstalled()) {
    return 'janus is not on PATH';
  }
  const args = [...UNSHARE_ARGS, 'ip', 'link', 'add', 'type', 'veth'];
  const {status, stderr, error} = spawnSync('unshare', args);
  return status === 0
    ? undefined
    : `"unshare ${args.join(' ')}" failed: ${error ?? stderr}`;
};

/**
 * Starts Janus and Chromium in a new network namespace that has no route out, and relays their
 * TCP ports. The kernel removes the namespace with its last process.
 */
export const startMediaNamespace = async (): Promise<MediaNamespace> => {
  const directory = mkdtempSync(path.join(tmpdir(), 'derkenar-media-'));
  const exposeHostPort = (port: number) =>
    startRelay(getSocketAddress(directory, port), getLoopbackAddress(port));
  const exposeNamespacePort = (port: number) =>
    startRelay(getLoopbackAddress(port), getSocketAddress(directory, port));
  const relays = {
    apiRelay: await exposeHostPort(E2E_STACK.apiPort),
    previewRelay: await exposeHostPort(E2E_STACK.previewPort),
    janusRelay: await exposeNamespacePort(E2E_STACK.janusPort),
    browserRelay: await exposeNamespacePort(BROWSER_PORT),
  };

  const mainPath = path.join(__dirname, 'namespaceMain.ts');
  const command = [process.execPath, '--import', 'tsx', mainPath, directory];
  const child = spawn('unshare', [...UNSHARE_ARGS, ...command], {
    stdio: ['pipe', 'inherit', 'inherit', 'ipc'],
  });
  const exit = once(child, 'exit');
  const close = async () => {
    child.stdin?.end();
    await exit;
    Object.values(relays).forEach(relay => relay.close());
    rmSync(directory, {recursive: true});
  };

  const [browserEndpoint] = await Promise.race([once(child, 'message'), exit]);
  if (typeof browserEndpoint !== 'string') {
    await close();
    throw new Error(`${mainPath} exited with code ${child.exitCode}.`);
  }
  return {...relays, browserEndpoint, close};
};
