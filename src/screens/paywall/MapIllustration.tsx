import { curveCatmullRom, line } from 'd3-shape';
import { View } from 'react-native';
import Svg, { Path } from 'react-native-svg';

import { Icon, type IconName } from '@/components/Icon';
import { StaticMap } from '@/components/StaticMap';
import { type ColorName, createStyleHook, radii, useColors } from '@/theme';
import type { Position } from '@/utils/mercator';

const CENTER = { latitude: 31, longitude: 40 };
const LONGITUDE_SPAN = 58;
const PIN_SIZE = 26;

// Decoration only: the Pro layers are never sent to a free install.
const PINS: { icon: IconName; color: ColorName; position: Position }[] = [
  { icon: 'shield', color: 'link', position: [24.1, 35.5] },
  { icon: 'warning', color: 'critical', position: [38.5, 35] },
  { icon: 'boat', color: 'success', position: [32.4, 30.4] },
  { icon: 'nuclear', color: 'medium', position: [51.7, 33.7] },
  { icon: 'flash', color: 'high', position: [47.5, 29.5] },
  { icon: 'boat', color: 'success', position: [56.4, 26.6] },
];

// prettier-ignore
const ROUTES: { color: ColorName; positions: Position[] }[] = [
  { color: 'link', positions: [[8, 38.3], [13, 36.4], [22, 34], [29.9, 31.4], [32.4, 30.4], [35, 26], [39.5, 19]] },
  { color: 'link', positions: [[56.4, 26.6], [58.5, 24.6], [64, 22.5], [72, 19.2]] },
  { color: 'high', positions: [[49.4, 40.2], [44.8, 41.6], [41.2, 39.9], [32, 39.5], [26.3, 40.9], [18.4, 40.3]] },
  { color: 'high', positions: [[47.5, 29.5], [43.5, 32.5], [43.2, 36.6], [35.9, 36.9]] },
];

const buildCurvePath = line().curve(curveCatmullRom);

export function MapIllustration({ height }: { height: number }) {
  const styles = useStyles();
  const colors = useColors();

  return (
    <StaticMap height={height} center={CENTER} longitudeSpan={LONGITUDE_SPAN}>
      {(project) => {
        function projectPosition([longitude, latitude]: Position): [number, number] {
          const { x, y } = project({ longitude, latitude });
          return [x, y];
        }

        return (
          <>
            <Svg width="100%" height="100%" aria-hidden>
              {ROUTES.map(({ color, positions }, index) => (
                <Path
                  key={index}
                  d={buildCurvePath(positions.map(projectPosition)) ?? undefined}
                  fill="none"
                  stroke={colors[color]}
                  strokeWidth={1.5}
                />
              ))}
            </Svg>
            {PINS.map(({ icon, color, position }, index) => {
              const [left, top] = projectPosition(position);
              return (
                <View key={index} style={[styles.pin, { left, top, borderColor: colors[color] }]}>
                  <Icon name={icon} size={13} color={color} />
                </View>
              );
            })}
          </>
        );
      }}
    </StaticMap>
  );
}

const useStyles = createStyleHook((colors) => ({
  pin: {
    position: 'absolute',
    width: PIN_SIZE,
    height: PIN_SIZE,
    margin: -PIN_SIZE / 2,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.pill,
    borderWidth: 1.5,
    backgroundColor: colors.surface,
  },
}));
