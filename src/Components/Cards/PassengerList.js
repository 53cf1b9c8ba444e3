import {formatMaskedId} from '../../Services/tripText';
import {AppText} from '../Common/AppText';
import {Column, Row} from '../Common/Layout';

/** The names and masked ID numbers of a booking's passengers. */
export function PassengerList({passengers}) {
  return (
    <Column gap="sm">
      {passengers.map(passenger => (
        <Row key={passenger.id}>
          <Column isFlexible>
            <AppText variant="bodyStrong">{passenger.fullName}</AppText>
          </Column>
          <AppText variant="caption" color="textSecondary">
            {formatMaskedId(passenger)}
          </AppText>
        </Row>
      ))}
    </Column>
  );
}
