import {DEVELOPMENT_STACK, getDevelopmentEnvironment} from './environment';
import {deleteStorage, prepareStorage, seedEmptyDatabase} from './stack';

const environment = getDevelopmentEnvironment();

deleteStorage(DEVELOPMENT_STACK, environment);
prepareStorage(DEVELOPMENT_STACK, environment);
seedEmptyDatabase(environment);
