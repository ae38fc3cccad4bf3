import type { NativeViews } from '@/services/native-views';

import { DateTimeTextField } from './date-time-field';
import { PositionPlot } from './live-map';

export const standInViews: NativeViews = { DateTimeField: DateTimeTextField, LiveMap: PositionPlot };
