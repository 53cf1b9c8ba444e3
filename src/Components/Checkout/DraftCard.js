import {useTranslation} from 'react-i18next';
import {useSelector} from 'react-redux';
import {selectProfile} from '../../Reducers/sessionSlice';
import {joinDetails} from '../../Services/text';
import {formatPartySize} from '../../Services/tripText';
import {TripSummary} from '../Cards/TripSummary';
import {CardSection, SectionedCard} from '../Common/Card';
import {IconText} from '../Common/IconText';
import {StatusChip} from '../Common/StatusChip';

/** The trip of a checkout draft, and who travels. */
export function DraftCard({draft}) {
  const {t} = useTranslation();
  const profile = useSelector(selectProfile);
  const seatClass = draft.trip.class;
  return (
    <SectionedCard>
      <CardSection>
        <TripSummary
          booking={draft}
          badge={
            seatClass && <StatusChip label={t(`trip.classes.${seatClass}`)} />
          }
        />
      </CardSection>
      <CardSection>
        <IconText
          icon="account-multiple-outline"
          text={
            draft.passengerNames?.join(', ') ??
            joinDetails(profile?.name, formatPartySize(draft))
          }
        />
      </CardSection>
    </SectionedCard>
  );
}
