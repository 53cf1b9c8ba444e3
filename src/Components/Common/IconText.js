import {StyleSheet} from 'react-native';
import {AppText} from './AppText';
import {Icon} from './Icon';
import {Row} from './Layout';

/** A small icon and a caption. */
export function IconText({icon, text, color = 'textSecondary', style}) {
  return (
    <Row gap="sm" style={style}>
      <Icon name={icon} size={18} color={color} />
      <AppText variant="caption" color={color} style={styles.text}>
        {text}
      </AppText>
    </Row>
  );
}

const styles = StyleSheet.create({
  text: {flexShrink: 1},
});
