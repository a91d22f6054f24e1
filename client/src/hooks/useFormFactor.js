import {useWindowDimensions} from 'react-native';

const MIN_TABLET_SIDE = 600;
const MIN_REGULAR_SIDE = 360;

export const useFormFactor = () => {
  const {width, height} = useWindowDimensions();
  const shortSide = Math.min(width, height);
  return {
    isLandscape: width > height,
    isTablet: shortSide >= MIN_TABLET_SIDE,
    isCompact: shortSide < MIN_REGULAR_SIDE,
  };
};
