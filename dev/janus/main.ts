// Runs Janus in the foreground for `npm run dev`. Usage: tsx dev/janus/main.ts PORT
import path from 'node:path';
import {findMediaAddress, startJanus} from './janusProcess';

const mediaAddress = findMediaAddress();
if (mediaAddress === undefined) {
  throw new Error('Janus needs an IPv4 address that is not loopback.');
}

const janus = startJanus({
  port: Number(process.argv[2]),
  mediaAddress,
  configDirectory: path.resolve(__dirname, '../../.data/janus'),
});
janus.on('exit', exitCode => process.exit(exitCode ?? 1));
process.on('SIGINT', () => janus.kill());
process.on('SIGTERM', () => janus.kill());
