import {useTranslation} from 'react-i18next';
import {StyleSheet} from 'react-native';
import {useIsNarrowLayout} from '../../Hooks/useIsNarrowLayout';
import {orderEndpoints} from '../../Services/tripText';
import {spacing} from '../../Theme';
import {Card} from '../Common/Card';
import {IconButton} from '../Common/IconButton';
import {LabeledValue} from '../Common/LabeledValue';
import {Row} from '../Common/Layout';

/** From and To, with a button that swaps them. The mainland end names the results' only terminal. */
export function DirectionCard({direction, departures = [], onChange}) {
  const {t} = useTranslation();
  const nameVariant = useIsNarrowLayout() ? 'bodyStrong' : 'subheading';
  const terminals = [
    ...new Set(departures.map(({mainlandTerminal}) => mainlandTerminal)),
  ];
  const mainlandName =
    terminals.length === 1
      ? t(`trip.terminals.${terminals[0]}`)
      : t('search.mainland');
  const {origin, destination} = orderEndpoints(direction, mainlandName);
  return (
    <Card style={styles.card}>
      <Row gap="xs">
        <LabeledValue
          isFlexible
          variant={nameVariant}
          label={t('search.from')}
          value={origin}
        />
        <IconButton
          variant="accent"
          icon="swap-horizontal"
          label={t('search.swap')}
          onPress={() =>
            onChange(direction === 'to_island' ? 'to_mainland' : 'to_island')
          }
        />
        <LabeledValue
          isFlexible
          variant={nameVariant}
          label={t('search.to')}
          value={destination}
          style={styles.destination}
        />
      </Row>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: {marginBottom: spacing.xs, paddingVertical: spacing.md},
  destination: {alignItems: 'flex-end'},
});
