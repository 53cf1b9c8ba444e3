import {StyleSheet, View} from 'react-native';
import {colors, radii} from '../../Theme';
import {ListRow} from '../Common/ListRow';

/** A ListRow that turns a setting on or off. */
export function SwitchRow({icon, title, subtitle, value, onChange}) {
  return (
    <ListRow
      role="switch"
      aria-checked={value}
      icon={icon}
      title={title}
      subtitle={subtitle}
      onPress={() => onChange(!value)}
      trailing={
        <View style={[styles.track, value && styles.activeTrack]}>
          <View style={styles.thumb} />
        </View>
      }
    />
  );
}

const styles = StyleSheet.create({
  track: {
    width: 48,
    padding: 3,
    borderRadius: radii.full,
    backgroundColor: colors.inputBorder,
  },
  activeTrack: {alignItems: 'flex-end', backgroundColor: colors.primary},
  thumb: {
    width: 22,
    height: 22,
    borderRadius: radii.full,
    backgroundColor: colors.surface,
  },
});
