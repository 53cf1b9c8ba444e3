import {useTranslation} from 'react-i18next';
import {parsePassengerValues} from '../../Services/passengerForm';
import {formatMaskedId} from '../../Services/tripText';
import {AppText} from '../Common/AppText';
import {SectionedCard} from '../Common/Card';
import {ListRow} from '../Common/ListRow';

/** A collapsed passenger: the name and masked ID, or a prompt for the missing details. */
export function PassengerSummary({
  entry: {values, isComplete},
  index,
  onPress,
}) {
  const {t} = useTranslation();
  const passenger = parsePassengerValues(values);
  const title =
    passenger.fullName || t('passengers.numbered', {number: index + 1});
  const actionTitle = t(isComplete ? 'passengers.edit' : 'passengers.fillIn');
  return (
    <SectionedCard aria-label={`${actionTitle} ${title}`} onPress={onPress}>
      <ListRow
        icon={isComplete ? 'check' : 'account-outline'}
        tone={isComplete ? 'success' : 'neutral'}
        title={title}
        subtitle={
          isComplete ? formatMaskedId(passenger) : t('passengers.incomplete')
        }
        trailing={
          <AppText variant="bodyStrong" color="primary">
            {actionTitle}
          </AppText>
        }
      />
    </SectionedCard>
  );
}
