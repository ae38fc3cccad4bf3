import type { Coordinates, WallTime } from '@landau/domain';
import type { ComponentType } from 'react';

export interface DateTimeFieldProps {
  mode: keyof WallTime;
  label: string;
  /** The `mode` part of a `WallTime`, or an empty string. It belongs to no time zone. */
  value: string;
  hasError: boolean;
  onChange(value: string): void;
}

export interface MapMarker extends Coordinates {
  id: string;
  title: string;
  description: string;
}

export interface LiveMapProps {
  /** At least one. */
  markers: MapMarker[];
  onOpenMarker(markerId: string): void;
}

/** The components that need a native module. */
export interface NativeViews {
  DateTimeField: ComponentType<DateTimeFieldProps>;
  /** Fills its parent. Null in a build that cannot show a map. */
  LiveMap: ComponentType<LiveMapProps> | null;
}
