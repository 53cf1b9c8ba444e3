import {useTranslation} from 'react-i18next';
import {StyleSheet} from 'react-native';
import {describeListing} from '../../../Services/listings';
import {radii, spacing} from '../../../Theme';
import {AppText} from '../../Common/AppText';
import {Card} from '../../Common/Card';
import {Icon} from '../../Common/Icon';
import {IconTile} from '../../Common/IconTile';
import {Column, Row} from '../../Common/Layout';
import {RemoteImage} from '../../Common/RemoteImage';
import {StatusChip} from '../../Common/StatusChip';
import {VEHICLE_ICONS} from '../../Shuttle/vehicleIcons';

/** One listing in the operator's list, marked when travellers cannot see it. */
export function ListingRow({listing, category, onPress}) {
  const {t} = useTranslation();
  const {title, subtitle} = describeListing(listing, category);
  return (
    <Card onPress={onPress} style={styles.card}>
      <Row>
        {category === 'shuttle' ? (
          <IconTile
            icon={VEHICLE_ICONS[listing.vehicle]}
            tone={listing.active ? 'primary' : 'neutral'}
            size={44}
          />
        ) : (
          <RemoteImage
            uri={listing.thumbnails[0]}
            style={[styles.thumbnail, !listing.active && styles.hidden]}
          />
        )}
        <Column isFlexible style={styles.text}>
          <AppText variant="bodyStrong" numberOfLines={3}>
            {title}
          </AppText>
          <AppText variant="caption" color="textSecondary">
            {subtitle}
          </AppText>
          {!listing.active && (
            <Row>
              <StatusChip
                icon="eye-off-outline"
                tone="warning"
                label={t('listings.hidden')}
              />
            </Row>
          )}
        </Column>
        <Icon name="chevron-right" size={22} color="textSecondary" />
      </Row>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: {paddingHorizontal: spacing.md, paddingVertical: spacing.md},
  thumbnail: {width: 72, height: 72, borderRadius: radii.input},
  hidden: {opacity: 0.45},
  text: {gap: 2},
});
