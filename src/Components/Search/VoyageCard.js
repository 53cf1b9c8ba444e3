import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {useAppConfig} from '../../Hooks/useAppConfig';
import {getSaleStatus, isDisrupted} from '../../Services/departures';
import {joinDetails} from '../../Services/text';
import {formatDisruption} from '../../Services/tripText';
import {colors, spacing, tones} from '../../Theme';
import {DEPARTURE_STATUS_STYLES} from '../Cards/departureStatusStyles';
import {RouteLine} from '../Cards/RouteLine';
import {AppText} from '../Common/AppText';
import {SectionedCard} from '../Common/Card';
import {Icon} from '../Common/Icon';
import {IconText} from '../Common/IconText';
import {Row} from '../Common/Layout';
import {FareRow} from './FareRow';

/** One sailing or flight with a row for each class. When it is not on sale it is grey and says why. */
export function VoyageCard({departures, now, onBook}) {
  const {t} = useTranslation();
  const {departureLeadTimeHours: leadTimeHours} = useAppConfig();
  const [voyage] = departures;
  const saleStatus = getSaleStatus(voyage, {now, leadTimeHours});
  const isOnSale = saleStatus === 'scheduled';
  const {icon, tone} = DEPARTURE_STATUS_STYLES[saleStatus];
  return (
    <SectionedCard style={!isOnSale && styles.mutedCard}>
      <View>
        <Row gap="xs" style={[styles.header, !isOnSale && styles.mutedHeader]}>
          <AppText
            variant="captionStrong"
            color={isOnSale ? 'primaryDark' : 'textSecondary'}
            style={styles.vessel}>
            {joinDetails(
              voyage.mode === 'flight' && voyage.carrier,
              voyage.vesselOrFlightNo,
            )}
          </AppText>
          <Icon name={icon} size={14} color={tones[tone].foreground} />
          <AppText variant="captionStrong" color={tones[tone].foreground}>
            {t(`trip.departureStatuses.${saleStatus}`)}
          </AppText>
        </Row>
        <View style={styles.section}>
          <RouteLine departure={voyage} isMuted={!isOnSale} />
        </View>
      </View>
      {isOnSale &&
        departures.map(departure => (
          <FareRow key={departure.id} departure={departure} onBook={onBook} />
        ))}
      {isDisrupted(voyage) && (
        <IconText
          icon="information-outline"
          text={formatDisruption(voyage)}
          style={styles.section}
        />
      )}
      {saleStatus === 'sales_closed' && (
        <IconText
          icon="information-outline"
          text={t('errors.sales_closed', {leadTimeHours})}
          style={styles.section}
        />
      )}
    </SectionedCard>
  );
}

const styles = StyleSheet.create({
  mutedCard: {backgroundColor: colors.background},
  header: {
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.sm,
    backgroundColor: colors.primarySurface,
  },
  mutedHeader: {backgroundColor: colors.surfaceMuted},
  vessel: {flex: 1},
  section: {paddingHorizontal: spacing.lg, paddingVertical: spacing.md},
});
