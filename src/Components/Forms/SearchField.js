import {useTranslation} from 'react-i18next';
import {StyleSheet} from 'react-native';
import {spacing} from '../../Theme';
import {Icon} from '../Common/Icon';
import {IconButton} from '../Common/IconButton';
import {TextField} from './TextField';

/** A search input with a clear button. Its `placeholder` is also its accessibility label. */
export function SearchField({placeholder, value, onChange, ...props}) {
  const {t} = useTranslation();
  return (
    <TextField
      aria-label={placeholder}
      placeholder={placeholder}
      value={value}
      onChange={onChange}
      autoCorrect={false}
      enterKeyHint="search"
      maxLength={100}
      leading={<Icon name="magnify" size={22} color="textSecondary" />}
      trailing={
        value !== '' && (
          <IconButton
            variant="plain"
            icon="close-circle"
            label={t('common.clear')}
            onPress={() => onChange('')}
            style={styles.clearButton}
          />
        )
      }
      {...props}
    />
  );
}

const styles = StyleSheet.create({
  clearButton: {marginRight: -spacing.md},
});
