import type { Services } from '@/runtime/create-services';

import { createRequiredContext } from './create-required-context';

export const [ServicesContext, useServices] = createRequiredContext<Services>('ServicesContext');
