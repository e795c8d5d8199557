import {runPython} from './commands';
import {getDevelopmentEnvironment} from './environment';
import {SERVER_DIRECTORY} from './paths';

// Tests and benchmarks need the two servers and choose every other setting.
const {DATABASE_URL, REDIS_URL} = getDevelopmentEnvironment();

runPython(['-m', ...process.argv.slice(2)], {
  env: {...process.env, DATABASE_URL, REDIS_URL},
  cwd: SERVER_DIRECTORY,
});
