import {useTranslation} from 'react-i18next';
import {formatRecentTime} from '../../Services/dateTime';
import {getDayRange, listForecastDates} from '../../Services/seaForecast';
import {joinDetails} from '../../Services/text';
import {AppText} from '../Common/AppText';
import {Banner} from '../Common/Banner';
import {Card, SectionedCard} from '../Common/Card';
import {Column, Row} from '../Common/Layout';
import {Skeleton, SkeletonBlock} from '../Common/Skeleton';
import {StateMessage} from '../Common/StateMessage';
import {SupportRow} from '../Sections/CallRow';
import {ForecastDayRow} from './ForecastDayRow';
import {WaveChartCard} from './WaveChartCard';

const SKELETON_DAY_COUNT = 3;

const SupportCard = () => (
  <SectionedCard>
    <SupportRow />
  </SectionedCard>
);

/** A loaded forecast: its stale and incomplete marks, the chart, the days and the source. */
export function ForecastDetails({forecast}) {
  const {t} = useTranslation();
  const {periods, now, summarizeRange, refetch} = forecast;
  const dates = listForecastDates(periods, now);
  const summary = summarizeRange({
    ...getDayRange(dates.at(-1)),
    startTime: now,
  });

  if (!summary) {
    return (
      <>
        <StateMessage
          illustration="error"
          title={t('weather.empty.title')}
          message={t('weather.empty.message')}
          actionTitle={t('common.retry')}
          onAction={refetch}
        />
        <SupportCard />
      </>
    );
  }

  const time = formatRecentTime(summary.fetchedAt, now);
  return (
    <>
      {summary.isStale && (
        <Banner
          tone="warning"
          icon="clock-alert-outline"
          title={t('weather.stale.title', {time})}
          message={t('weather.stale.message')}
        />
      )}
      {summary.isIncomplete && (
        <Banner
          tone="warning"
          icon="help-circle-outline"
          title={t('weather.incomplete.title')}
          message={t('weather.incomplete.message')}
        />
      )}
      <WaveChartCard periods={periods} now={now} />
      <SectionedCard>
        {dates.map(date => (
          <ForecastDayRow key={date} forecast={forecast} date={date} />
        ))}
      </SectionedCard>
      <AppText variant="caption" color="textSecondary" align="center">
        {joinDetails(t('weather.source'), t('weather.updatedAt', {time}))}
      </AppText>
      {(summary.isStale || summary.warningLevel === 'danger') && (
        <SupportCard />
      )}
    </>
  );
}

export function ForecastSkeleton() {
  return (
    <Skeleton>
      <Card>
        <SkeletonBlock width="60%" height={18} />
        <SkeletonBlock height={160} />
      </Card>
      <Card>
        {Array.from({length: SKELETON_DAY_COUNT}, (_, index) => (
          <Row key={index}>
            <SkeletonBlock width={40} height={40} />
            <Column isFlexible>
              <SkeletonBlock width="70%" />
            </Column>
            <SkeletonBlock width={88} height={24} />
          </Row>
        ))}
      </Card>
    </Skeleton>
  );
}
