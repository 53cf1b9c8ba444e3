/** The geometry of a bar chart that fits its bars into a fixed width. Lengths are in dp. */

// Half of each step also has one significant digit, for the middle grid line.
const AXIS_STEPS = [1, 2, 4, 6, 8, 10];
const MAX_BAR_WIDTH = 40;
const MIN_BAR_HEIGHT = 2;
const BAR_WIDTH_RATIO = 0.7;

/** Returns the smallest round number that is at least `maxValue`, which must be positive. */
export function getAxisMax(maxValue) {
  const magnitude = 10 ** Math.floor(Math.log10(maxValue));
  return AXIS_STEPS.find(step => step * magnitude >= maxValue) * magnitude;
}

/**
 * @param {number[]} values
 * @returns {{x: number, y: number, width: number, height: number}[]} One rectangle per value.
 */
export function layOutBars(values, {width, height, axisMax}) {
  const slotWidth = width / values.length;
  const barWidth = Math.min(slotWidth * BAR_WIDTH_RATIO, MAX_BAR_WIDTH);
  return values.map((value, index) => {
    const barHeight =
      value > 0 ? Math.max((value / axisMax) * height, MIN_BAR_HEIGHT) : 0;
    return {
      x: (index + 0.5) * slotWidth - barWidth / 2,
      y: height - barHeight,
      width: barWidth,
      height: barHeight,
    };
  });
}

/** Returns one SVG path for all `bars`, which draws faster than one element per bar. */
export const buildBarPath = bars =>
  bars
    .map(({x, y, width, height}) => `M${x} ${y}h${width}v${height}H${x}Z`)
    .join('');

/** Returns the index of the bar that is nearest to `x`. */
export function getBarIndex(x, {width, barCount}) {
  const index = Math.floor((x / width) * barCount);
  return Math.min(Math.max(index, 0), barCount - 1);
}
