import {StyleSheet, View} from 'react-native';
import {colors, radii, tones} from '../../Theme';
import {Icon} from './Icon';

/** An icon on a tinted square. `tone` is a key of `tones`. */
export function IconTile({icon, tone = 'primary', size = 40}) {
  const {foreground, background} = tones[tone];
  return (
    <View
      style={[
        styles.tile,
        {width: size, height: size, backgroundColor: colors[background]},
      ]}>
      <Icon name={icon} size={size * 0.55} color={foreground} />
    </View>
  );
}

const styles = StyleSheet.create({
  tile: {
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.input,
  },
});
