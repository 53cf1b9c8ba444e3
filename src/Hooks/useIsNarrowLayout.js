import {useWindowDimensions} from 'react-native';

const MIN_REGULAR_WIDTH = 360;

/** Tells whether rows are short of room, on a small phone or with a large system font. */
export function useIsNarrowLayout() {
  const {width, fontScale} = useWindowDimensions();
  return width / fontScale < MIN_REGULAR_WIDTH;
}
