import {useSyncExternalStore} from 'react';

/** Height of the page header, the margins and the bezel. */
const RESERVED_HEIGHT_PX = 128;
const MIN_SCALE = 0.5;

const subscribeToResize = listener => {
  window.addEventListener('resize', listener);
  return () => window.removeEventListener('resize', listener);
};

/** Lays out its children at `size` and scales them down to the window's height. */
const DeviceScreen = ({size: {width, height}, children}) => {
  const windowHeight = useSyncExternalStore(
    subscribeToResize,
    () => window.innerHeight,
  );
  const fittedScale = (windowHeight - RESERVED_HEIGHT_PX) / height;
  const scale = Math.min(1, Math.max(MIN_SCALE, fittedScale));
  return (
    <div className="bezel">
      <div style={{width: width * scale, height: height * scale}}>
        <div className="screen" style={{width, height, scale}}>
          {children}
        </div>
      </div>
    </div>
  );
};

export default DeviceScreen;
