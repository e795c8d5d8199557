import {readdirSync} from 'node:fs';
import path from 'node:path';

import {dependencies} from '../../package.json';
import {CAPTURE_OUTPUT, exitWithError, runCommand} from './commands';
import {BUILD_DIRECTORY, ROOT_DIRECTORY} from './paths';

export const PLATFORMS = ['android', 'ios'] as const;

export type Platform = (typeof PLATFORMS)[number];

type AutolinkingConfig = {
  project: Partial<Record<Platform, object>>;
  dependencies: Record<string, {platforms: Record<Platform, object | null>}>;
};

const hasNativeCode = (packageName: string): boolean =>
  readdirSync(path.join(ROOT_DIRECTORY, 'node_modules', packageName)).some(
    fileName => fileName.endsWith('.podspec'),
  );

/** Exits unless every dependency with native code links on both platforms. */
export const checkAutolinking = (): void => {
  const config: AutolinkingConfig = JSON.parse(
    runCommand('react-native', ['config'], CAPTURE_OUTPUT),
  );
  const packageNames = Object.keys(dependencies).filter(
    name => name !== 'react-native' && hasNativeCode(name),
  );
  for (const platform of PLATFORMS) {
    if (!config.project[platform]) {
      exitWithError(`Autolinking finds no ${platform} project.`);
    }
    const unlinkedNames = packageNames.filter(
      name => !config.dependencies[name]?.platforms[platform],
    );
    if (unlinkedNames.length > 0) {
      exitWithError(`Not linked on ${platform}: ${unlinkedNames.join(', ')}.`);
    }
  }
  console.log(`Autolinking resolves ${packageNames.length} native modules.`);
};

/** Exits unless codegen accepts the specifications of all native modules. */
export const checkCodegen = (): void => {
  const outputDirectory = path.join(BUILD_DIRECTORY, 'codegen');
  runCommand(
    'react-native',
    ['codegen', '--platform', 'all', '--outputPath', outputDirectory],
    CAPTURE_OUTPUT,
  );
  console.log('Codegen resolves on both platforms.');
};
