import type { UserRuntime } from '@/runtime/user-runtime';

import { createRequiredContext } from './create-required-context';

export const [RuntimeContext, useRuntime] = createRequiredContext<UserRuntime>('RuntimeContext');
