import {Image, StyleSheet, View} from 'react-native';
import {getInitials} from '../../Services/text';
import {colors, radii} from '../../Theme';
import {AppText} from '../Common/AppText';
import {Icon} from '../Common/Icon';

/** The profile photo in a circle. The initials show while there is none, or it has not loaded. */
export function Avatar({profile, size = 64}) {
  return (
    <View aria-hidden style={[styles.circle, {width: size, height: size}]}>
      {profile.name ? (
        <AppText variant="title" color="primaryDark" maxFontSizeMultiplier={1}>
          {getInitials(profile.name)}
        </AppText>
      ) : (
        <Icon name="account-outline" size={size / 2} color="primaryDark" />
      )}
      {Boolean(profile.photoUrl) && (
        <Image
          source={{uri: profile.photoUrl}}
          style={StyleSheet.absoluteFill}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  circle: {
    alignItems: 'center',
    justifyContent: 'center',
    overflow: 'hidden',
    borderRadius: radii.full,
    backgroundColor: colors.accent,
  },
});
