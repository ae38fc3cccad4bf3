import Svg, { Circle, G, Text } from 'react-native-svg';

import { TEXT_VARIANTS } from '@/constants/typography';
import { useTheme } from '@/context/theme-context';
import type { LiveMapProps } from '@/services/native-views';
import { getMapRegion } from '@/utils/dispatch/map-region';

/** Plots the markers in the region that the map would show, with no streets. */
export function PositionPlot({ markers }: LiveMapProps) {
  const { colors } = useTheme();
  const { fontFamily, fontSize } = TEXT_VARIANTS.caption;
  const region = getMapRegion(markers);

  return (
    <Svg width="100%" height="100%">
      {markers.map(({ id, lat, lng, title, description }) => {
        const x = `${50 + (100 * (lng - region.longitude)) / region.longitudeDelta}%`;
        const y = `${50 - (100 * (lat - region.latitude)) / region.latitudeDelta}%`;
        return (
          <G key={id} accessibilityLabel={`${title}: ${description}`}>
            <Circle cx={x} cy={y} r={7} fill={colors.primaryFill} />
            <Text
              x={x}
              y={y}
              dy={22}
              textAnchor="middle"
              fill={colors.text}
              fontFamily={fontFamily}
              fontSize={fontSize}
            >
              {title}
            </Text>
          </G>
        );
      })}
    </Svg>
  );
}
