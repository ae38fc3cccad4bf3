import { setGlobalOptions } from 'firebase-functions/v2/options';

import { buildHandlers } from '../../functions/src/build-handlers';
import { DEV_REGION } from '../config';
import { DEV_ADAPTERS } from './adapters';

setGlobalOptions({ region: DEV_REGION });

export = buildHandlers(DEV_ADAPTERS);
