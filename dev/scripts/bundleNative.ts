import {mkdirSync, readFileSync, statSync} from 'node:fs';
import path from 'node:path';

import {
  checkAutolinking,
  checkCodegen,
  type Platform,
  PLATFORMS,
} from './checkNativeModules';
import {exitWithError, runCommand} from './commands';
import {BUILD_DIRECTORY, ROOT_DIRECTORY} from './paths';

const MAX_BYTECODE_BYTES = 5_000_000;
const FORBIDDEN_DIRECTORIES = [
  'dev/',
  'e2e/',
  'node_modules/react-native-web/',
];
const HERMESC_PATH = path.join(
  ROOT_DIRECTORY,
  'node_modules/hermes-compiler/hermesc',
  process.platform === 'darwin' ? 'osx-bin' : 'linux64-bin',
  'hermesc',
);

/** Writes the release bundle and its source map, and returns the bundle's path. */
const buildBundle = (platform: Platform): string => {
  const outputDirectory = path.join(BUILD_DIRECTORY, platform);
  const bundlePath = path.join(outputDirectory, 'index.bundle');
  mkdirSync(outputDirectory, {recursive: true});
  runCommand('react-native', [
    'bundle',
    `--platform=${platform}`,
    '--entry-file=index.js',
    '--dev=false',
    // Gradle and Xcode also leave minification to hermesc.
    '--minify=false',
    `--bundle-output=${bundlePath}`,
    `--sourcemap-output=${bundlePath}.map`,
    `--assets-dest=${outputDirectory}`,
  ]);
  return bundlePath;
};

const checkSources = (bundlePath: string): void => {
  const sourceMap: {sources: string[]} = JSON.parse(
    readFileSync(`${bundlePath}.map`, 'utf8'),
  );
  const forbiddenSources = sourceMap.sources
    .map(source => path.relative(ROOT_DIRECTORY, source))
    .filter(source =>
      FORBIDDEN_DIRECTORIES.some(directory => source.startsWith(directory)),
    );
  if (forbiddenSources.length > 0) {
    exitWithError(
      `${bundlePath} contains development code:\n${forbiddenSources.join('\n')}`,
    );
  }
};

const compileBytecode = (bundlePath: string): string => {
  const bytecodePath = path.join(path.dirname(bundlePath), 'index.hbc');
  // The options of a release build, which moves debug data to a source map.
  const options = ['-emit-binary', '-O', '-output-source-map', '-w'];
  runCommand(HERMESC_PATH, [...options, '-out', bytecodePath, bundlePath]);
  return bytecodePath;
};

const checkSize = (bytecodePath: string): void => {
  const {size} = statSync(bytecodePath);
  const summary = `${bytecodePath} has ${size} bytes; the limit is ${MAX_BYTECODE_BYTES}.`;
  if (size > MAX_BYTECODE_BYTES) {
    exitWithError(summary);
  }
  console.log(summary);
};

checkAutolinking();
checkCodegen();
for (const platform of PLATFORMS) {
  const bundlePath = buildBundle(platform);
  checkSources(bundlePath);
  checkSize(compileBytecode(bundlePath));
}
