import {useState} from 'react';
import {Image, StyleSheet, View} from 'react-native';
import {useIsOffline} from '../../Hooks/useIsOffline';
import {colors} from '../../Theme';
import {Icon} from './Icon';

/** An image from the server, over a placeholder that shows while it is missing, loading or failed. */
export function RemoteImage({
  uri,
  label,
  placeholderIcon = 'image-outline',
  resizeMode = 'cover',
  style,
}) {
  const [loadedUri, setLoadedUri] = useState(null);
  const [failedUri, setFailedUri] = useState(null);
  const isOffline = useIsOffline();
  // A new key loads a failed image again when the connection returns.
  const imageKey = failedUri === uri ? String(isOffline) : 'initial';
  return (
    <View style={[styles.frame, style]}>
      {(!uri || loadedUri !== uri) && (
        <View style={[StyleSheet.absoluteFill, styles.placeholder]}>
          <Icon name={placeholderIcon} size={40} color="primary" />
        </View>
      )}
      {Boolean(uri) && (
        <Image
          key={imageKey}
          accessible={Boolean(label)}
          aria-label={label}
          source={{uri}}
          resizeMode={resizeMode}
          onLoad={() => setLoadedUri(uri)}
          onError={() => setFailedUri(uri)}
          style={StyleSheet.absoluteFill}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  frame: {overflow: 'hidden'},
  placeholder: {
    alignItems: 'center',
    justifyContent: 'center',
    backgroundColor: colors.primaryLight,
  },
});
