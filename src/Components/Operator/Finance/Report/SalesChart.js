import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet} from 'react-native';
import {getAxisMax} from '../../../../Services/barChart';
import {formatInWib} from '../../../../Services/dateTime';
import {formatAxisAmount} from '../../../../Services/financeText';
import {groupSalesDays} from '../../../../Services/salesPeriods';
import {spacing, textStyles} from '../../../../Theme';
import {AppText} from '../../../Common/AppText';
import {Divider} from '../../../Common/Card';
import {Column, Row} from '../../../Common/Layout';
import {BarPlot, PLOT_HEIGHT} from './BarPlot';
import {PeriodStepper} from './PeriodStepper';

const LABEL_HEIGHT = textStyles.caption.lineHeight;

const formatAxisDate = ({date}) => formatInWib(date, 'D MMM');

const AxisLabel = props => (
  <AppText
    aria-hidden
    variant="caption"
    color="textSecondary"
    maxFontSizeMultiplier={1}
    {...props}
  />
);

/** Bars of the money received on `days`. A touch or the arrows select a bar and show its exact figures. */
export function SalesChart({days}) {
  const {t} = useTranslation();
  const {unit, periods} = groupSalesDays(days);
  const [selectedIndex, setSelectedIndex] = useState(periods.length - 1);
  const amounts = periods.map(({receivedIdr}) => receivedIdr);
  const axisMax = getAxisMax(Math.max(...amounts));

  return (
    <>
      <AppText variant="caption" color="textSecondary">
        {t(`finance.report.${unit}.title`)}
      </AppText>
      <Row gap="sm" style={styles.chart}>
        <Column style={styles.amountAxis}>
          {[axisMax, axisMax / 2, 0].map(amountIdr => (
            <AxisLabel key={amountIdr} align="right">
              {formatAxisAmount(amountIdr)}
            </AxisLabel>
          ))}
        </Column>
        <Column isFlexible gap="xs">
          <BarPlot
            values={amounts}
            axisMax={axisMax}
            selectedIndex={selectedIndex}
            onSelect={setSelectedIndex}
          />
          {days.length > 1 && (
            <Row isSpread>
              <AxisLabel>{formatAxisDate(days[0])}</AxisLabel>
              <AxisLabel>{formatAxisDate(days.at(-1))}</AxisLabel>
            </Row>
          )}
        </Column>
      </Row>
      <Divider />
      <PeriodStepper
        unit={unit}
        periods={periods}
        selectedIndex={selectedIndex}
        onSelect={setSelectedIndex}
      />
    </>
  );
}

const styles = StyleSheet.create({
  chart: {alignItems: 'flex-start', marginTop: spacing.xs},
  // Centres each label on its grid line.
  amountAxis: {
    height: PLOT_HEIGHT + LABEL_HEIGHT,
    marginTop: -LABEL_HEIGHT / 2,
    justifyContent: 'space-between',
  },
});
