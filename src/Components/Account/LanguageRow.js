import {useTranslation} from 'react-i18next';
import {StyleSheet} from 'react-native';
import {useDispatch} from 'react-redux';
import {setLanguage} from '../../Reducers/settingsSlice';
import {spacing} from '../../Theme';
import {AppText} from '../Common/AppText';
import {IconTile} from '../Common/IconTile';
import {Row} from '../Common/Layout';
import {SegmentedControl} from '../Common/SegmentedControl';

// Each language is named in itself, so that its speakers can find it.
const LANGUAGE_OPTIONS = [
  {value: 'id', label: 'Indonesia'},
  {value: 'en', label: 'English'},
];

/** The language switch. It works for guests and offline. */
export function LanguageRow() {
  const {t, i18n} = useTranslation();
  const dispatch = useDispatch();

  function handleChange(language) {
    dispatch(setLanguage(language));
    i18n.changeLanguage(language);
  }

  return (
    <Row isWrapping style={styles.row}>
      <IconTile icon="translate" />
      <AppText variant="bodyStrong" style={styles.growing}>
        {t('account.language')}
      </AppText>
      <SegmentedControl
        options={LANGUAGE_OPTIONS}
        value={i18n.language}
        onChange={handleChange}
        style={styles.growing}
      />
    </Row>
  );
}

const styles = StyleSheet.create({
  row: {
    rowGap: spacing.sm,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.md,
  },
  growing: {flexGrow: 1},
});
