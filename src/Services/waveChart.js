import {addTime, getWibDate, isBefore} from './dateTime';
import {findPeriodAt} from './seaForecast';

const PERIOD_MS = 6 * 60 * 60_000;
// The current period has partly passed, so 72 hours overlap 13 periods.
const BAR_COUNT = 13;
// Taller bars are clipped, so that one 20 m outlier does not flatten the others.
const MAX_SCALE_TO_DANGER_RATIO = 1.25;

/**
 * Lays out three days of six-hour bars, from the period that contains `now`. A bar without a
 * forecast keeps its position and has no `period`. Fractions are of the plot's height.
 * @param {import('./seaForecast').Period[]} periods
 * @param {{now: number, cautionWaveHeightM: number, dangerWaveHeightM: number}} options
 */
export function buildWaveChart(
  periods,
  {now, cautionWaveHeightM, dangerWaveHeightM},
) {
  // Periods are aligned to 00:00 UTC, as the epoch is.
  const firstStartTime = now - (now % PERIOD_MS);
  const slots = Array.from({length: BAR_COUNT}, (_, index) => {
    const startTime = addTime(firstStartTime, index * PERIOD_MS, 'ms');
    return {
      startTime,
      date: getWibDate(isBefore(startTime, now) ? now : startTime),
      period: findPeriodAt(periods, startTime),
    };
  });
  const heightsM = slots.map(({period}) => period?.waveMaxM ?? 0);
  const peakHeightM = Math.max(...heightsM);
  const scaleMaxM = Math.min(
    Math.max(peakHeightM, cautionWaveHeightM),
    dangerWaveHeightM * MAX_SCALE_TO_DANGER_RATIO,
  );

  return {
    bars: slots.map((slot, index) => ({
      ...slot,
      heightFraction: Math.min(heightsM[index] / scaleMaxM, 1),
      isClipped: heightsM[index] > scaleMaxM,
      isFirstOfDate: slot.date !== slots[index - 1]?.date,
    })),
    peakIndex: slots.findIndex(({period}) => period?.waveMaxM === peakHeightM),
    cautionFraction: cautionWaveHeightM / scaleMaxM,
  };
}
