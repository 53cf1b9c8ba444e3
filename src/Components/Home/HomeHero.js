import {useTranslation} from 'react-i18next';
import {StyleSheet} from 'react-native';
import {useSafeAreaInsets} from 'react-native-safe-area-context';
import {formatGreeting} from '../../Services/greeting';
import {spacing} from '../../Theme';
import {InboxButton} from '../Account/InboxButton';
import {AppText} from '../Common/AppText';
import {Column, Row} from '../Common/Layout';
import {CrossingHero} from '../Sections/CrossingHero';

/** The ferry artwork with the greeting, the title and the bell. */
export function HomeHero({now, profileName, onOpenInbox}) {
  const {t} = useTranslation();
  const insets = useSafeAreaInsets();
  return (
    <CrossingHero>
      <Row style={[styles.bar, {marginTop: insets.top}]}>
        <Column isFlexible>
          <AppText variant="caption" color="primaryLight" numberOfLines={1}>
            {formatGreeting(now, profileName)}
          </AppText>
          <AppText
            role="heading"
            variant="title"
            color="textOnDark"
            maxFontSizeMultiplier={1.1}>
            {t('home.title')}
          </AppText>
        </Column>
        <InboxButton onPress={onOpenInbox} />
      </Row>
    </CrossingHero>
  );
}

const styles = StyleSheet.create({
  bar: {paddingHorizontal: spacing.lg, paddingTop: spacing.sm},
});
