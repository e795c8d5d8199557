import {spawnSync} from 'node:child_process';
import {mkdirSync, writeFileSync} from 'node:fs';
import path from 'node:path';
import {parseArgs} from 'node:util';
import {createClient} from '@hey-api/openapi-ts';

import config from '../../openapi-ts.config';
import {CAPTURE_OUTPUT, exitWithError, runPython} from './commands';
import {BUILD_DIRECTORY, ROOT_DIRECTORY} from './paths';

/** Writes the OpenAPI document and the client below `outputDirectory`. */
const generateApi = async (outputDirectory: string): Promise<void> => {
  const documentPath = path.join(outputDirectory, config.input);
  const clientPath = path.join(outputDirectory, config.output.path);
  const document = runPython(['-m', 'derkenar.openapi'], CAPTURE_OUTPUT);
  mkdirSync(path.dirname(documentPath), {recursive: true});
  writeFileSync(documentPath, document);
  await createClient({
    ...config,
    input: documentPath,
    output: {...config.output, path: clientPath},
  });
};

const checkApi = async (): Promise<void> => {
  const expectedDirectory = path.join(BUILD_DIRECTORY, 'expected-api');
  await generateApi(expectedDirectory);
  for (const actualPath of [config.input, config.output.path]) {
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
