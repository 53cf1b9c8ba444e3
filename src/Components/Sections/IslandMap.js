import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import Svg, {Circle, G, Path, Text} from 'react-native-svg';
import {
  FERRY_PORT,
  ISLAND_PATH,
  isWithinIslandBounds,
  MAP_HEIGHT,
  MAP_WIDTH,
  projectCoordinates,
} from '../../Services/islandMap';
import {colors, fonts, radii} from '../../Theme';
import {Banner} from '../Common/Banner';

// The tip is at the origin.
const PIN_PATH =
  'M0 0C-4 -7 -10 -12 -10 -19A10 10 0 1 1 10 -19C10 -12 4 -7 0 0Z';
const PORT_POINT = projectCoordinates(FERRY_PORT);
const DISTRICTS = [
  {name: 'Tambak', lat: -5.76, lng: 112.66},
  {name: 'Sangkapura', lat: -5.815, lng: 112.655},
];

// The offsets from the pin's tip within which a district's label touches the pin.
const PIN_CLEARANCE = {side: 40, above: 32, below: 10};

function isCoveredByPin(district, pinPoint) {
  const {x, y} = projectCoordinates(district);
  const {side, above, below} = PIN_CLEARANCE;
  return (
    Math.abs(x - pinPoint.x) < side &&
    y > pinPoint.y - above &&
    y < pinPoint.y + below
  );
}

const MapLabel = props => (
  <Text
    fill={colors.primaryDark}
    fontFamily={fonts.regular}
    fontSize={11}
    textAnchor="middle"
    {...props}
  />
);

/** The island outline with a pin at `coordinates`, or a note when they lie outside it. */
export function IslandMap({coordinates, name}) {
  const {t} = useTranslation();
  if (!isWithinIslandBounds(coordinates)) {
    return (
      <Banner
        icon="map-marker-off-outline"
        message={t('explore.map.outside')}
      />
    );
  }

  const pinPoint = projectCoordinates(coordinates);
  return (
    <View
      accessible
      role="img"
      aria-label={t('explore.map.pin', {name})}
      style={styles.map}>
      <Svg
        width="100%"
        height="100%"
        viewBox={`0 0 ${MAP_WIDTH} ${MAP_HEIGHT}`}>
        <Path
          d={ISLAND_PATH}
          fill={colors.mapLand}
          stroke={colors.surface}
          strokeWidth={1.5}
          strokeLinejoin="round"
        />
        {DISTRICTS.filter(district => !isCoveredByPin(district, pinPoint)).map(
          district => (
            <MapLabel
              key={district.name}
              {...projectCoordinates(district)}
              fill={colors.textSecondary}>
              {district.name}
            </MapLabel>
          ),
        )}
        <Circle
          cx={PORT_POINT.x}
          cy={PORT_POINT.y}
          r={4}
          fill={colors.primary}
          stroke={colors.surface}
          strokeWidth={1.5}
        />
        <MapLabel
          x={PORT_POINT.x + 12}
          y={PORT_POINT.y + 16}
          fontFamily={fonts.bold}
          fontSize={10}>
          {t('explore.map.port')}
        </MapLabel>
        <G transform={`translate(${pinPoint.x} ${pinPoint.y})`}>
          <Path d={PIN_PATH} fill={colors.danger} stroke={colors.surface} />
          <Circle cy={-19} r={4} fill={colors.surface} />
        </G>
        <MapLabel
          x={MAP_WIDTH - 12}
          y={MAP_HEIGHT - 9}
          fontSize={10}
          textAnchor="end">
          {t('explore.map.credit')}
        </MapLabel>
      </Svg>
    </View>
  );
}

const styles = StyleSheet.create({
  map: {
    aspectRatio: MAP_WIDTH / MAP_HEIGHT,
    overflow: 'hidden',
    borderRadius: radii.card,
    backgroundColor: colors.primaryLight,
  },
});
