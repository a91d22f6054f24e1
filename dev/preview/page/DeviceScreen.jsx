import {useWindowDimensions} from 'react-native';

/** The page header, the margins and the bezel. */
const RESERVED_HEIGHT_PX = 128;
/** One device's controls, margins and bezel. */
const RESERVED_WIDTH_PX = 330;
const MIN_SCALE = 0.5;

/** Lays out its children at `size`, scaled down so that two portrait devices fit in the window. */
const DeviceScreen = ({size: {width, height}, hasOtherDevices, children}) => {
  const windowSize = useWindowDimensions();
  const columnCount = hasOtherDevices && width < height ? 2 : 1;
  const fittedScale = Math.min(
    1,
    (windowSize.height - RESERVED_HEIGHT_PX) / height,
    (windowSize.width / columnCount - RESERVED_WIDTH_PX) / width,
  );
  const scale = Math.max(MIN_SCALE, fittedScale);
  return (
    <div className="bezel">
      <div style={{width: width * scale, height: height * scale}}>
        <div
          className="screen"
          style={{width, height, transform: `scale(${scale})`}}>
          {children}
        </div>
      </div>
    </div>
  );
};

export default DeviceScreen;
