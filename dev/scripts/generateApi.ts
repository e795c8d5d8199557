import {spawnSync} from 'node:child_process';
import {mkdirSync, writeFileSync} from 'node:fs';
import path from 'node:path';
import {parseArgs} from 'node:util';

import {CAPTURE_OUTPUT, exitWithError, runCommand, runPython} from './commands';
import {BUILD_DIRECTORY, ROOT_DIRECTORY} from './paths';

// The input and output of openapi-ts.config.ts, relative to its working directory.
const DOCUMENT_PATH = 'server/openapi.json';
const CLIENT_PATH = 'src/services/api/generated';

/** Writes the OpenAPI document and the client below `outputDirectory`. */
const generateApi = (outputDirectory: string): void => {
  const document = runPython(['-m', 'derkenar.openapi'], CAPTURE_OUTPUT);
  const documentPath = path.join(outputDirectory, DOCUMENT_PATH);
  mkdirSync(path.dirname(documentPath), {recursive: true});
  writeFileSync(documentPath, document);

  const configPath = path.join(ROOT_DIRECTORY, 'openapi-ts.config.ts');
  runCommand('openapi-ts', ['--file', configPath], {cwd: outputDirectory});
};

const checkApi = (): void => {
  const expectedDirectory = path.join(BUILD_DIRECTORY, 'expected-api');
  generateApi(expectedDirectory);
  for (const actualPath of [DOCUMENT_PATH, CLIENT_PATH]) {
    const expectedPath = path.join(expectedDirectory, actualPath);
    const {status} = spawnSync('diff', ['-ru', actualPath, expectedPath], {
      cwd: ROOT_DIRECTORY,
      stdio: 'inherit',
    });
    if (status !== 0) {
      exitWithError(`${actualPath} is stale: run \`npm run generate:api\`.`);
    }
  }
};

const {values} = parseArgs({options: {check: {type: 'boolean'}}});

if (values.check) {
  checkApi();
} else {
  generateApi(ROOT_DIRECTORY);
}
