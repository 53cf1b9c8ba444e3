import {Pressable, StyleSheet} from 'react-native';

/** A Pressable with the app's pressed feedback. Its role is `button` unless another is given. */
export function Touchable({disabled, style, ...props}) {
  return (
    <Pressable
      role="button"
      // Android re-enables a view when `disabled` becomes false, but not when it becomes undefined.
      disabled={Boolean(disabled)}
      style={({pressed}) => [style, pressed && styles.pressed]}
      {...props}
    />
  );
}

const styles = StyleSheet.create({
  pressed: {opacity: 0.7},
});
