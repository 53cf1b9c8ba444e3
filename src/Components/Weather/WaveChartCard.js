import {useTranslation} from 'react-i18next';
import {useAppConfig} from '../../Hooks/useAppConfig';
import {buildWaveChart} from '../../Services/waveChart';
import {formatWaveHeight} from '../../Services/weatherText';
import {AppText} from '../Common/AppText';
import {Card} from '../Common/Card';
import {Icon} from '../Common/Icon';
import {Column, Row} from '../Common/Layout';
import {WaveChart} from './WaveChart';

function LegendItem({icon, color, label}) {
  return (
    <Row gap="xs">
      <Icon name={icon} size={14} color={color} />
      <AppText variant="label" color={color}>
        {label}
      </AppText>
    </Row>
  );
}

/** The three-day wave chart under its title and legend. Nothing when no bar has a forecast. */
export function WaveChartCard({periods, now}) {
  const {t} = useTranslation();
  const {cautionWaveHeightM, dangerWaveHeightM} = useAppConfig();
  const chart = buildWaveChart(periods, {
    now,
    cautionWaveHeightM,
    dangerWaveHeightM,
  });
  if (chart.peakIndex === -1) {
    return null;
  }

  return (
    <Card>
      <Column gap="xs">
        <AppText role="heading" variant="bodyStrong">
          {t('weather.chart.title')}
        </AppText>
        <Row isWrapping>
          <LegendItem
            icon="dots-horizontal"
            color="warning"
            label={t('weather.chart.caution', {
              height: formatWaveHeight(cautionWaveHeightM),
            })}
          />
          {chart.bars.some(({period}) => period?.warningLevel === 'danger') && (
            <LegendItem
              icon="square-rounded"
              color="danger"
              label={t('weather.chart.danger', {
                height: formatWaveHeight(dangerWaveHeightM),
              })}
            />
          )}
          {chart.bars.some(({period}) => !period) && (
            <LegendItem
              icon="selection"
              color="textSecondary"
              label={t('weather.noForecast')}
            />
          )}
        </Row>
        <WaveChart chart={chart} />
      </Column>
    </Card>
  );
}
