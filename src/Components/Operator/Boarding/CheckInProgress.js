import {useTranslation} from 'react-i18next';
import {AppText} from '../../Common/AppText';
import {Column} from '../../Common/Layout';
import {ProgressBar} from '../../Common/ProgressBar';

/** How many of a voyage's ticketed passengers are checked in, as a bar and in words. */
export function CheckInProgress({checkedInPax, ticketedPax}) {
  const {t} = useTranslation();
  return (
    <Column gap="sm">
      <ProgressBar
        label={t('checkIn.title')}
        fraction={ticketedPax === 0 ? 0 : checkedInPax / ticketedPax}
      />
      <AppText variant="caption" color="textSecondary">
        {ticketedPax === 0 ? (
          t('operator.noTickets')
        ) : (
          <>
            <AppText variant="captionStrong">{checkedInPax}</AppText>{' '}
            {t('operator.ofTicketedPax', {count: ticketedPax})}
          </>
        )}
      </AppText>
    </Column>
  );
}
