import {runPython} from './commands';
import {getDevelopmentEnvironment} from './environment';

runPython(['-m', 'flask', ...process.argv.slice(2)], {
  env: getDevelopmentEnvironment(),
  // File arguments are relative to the directory in which npm was called.
  cwd: process.env.INIT_CWD,
});
