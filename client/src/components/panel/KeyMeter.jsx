import {useLevelStore} from '../../stores/levelStore';
import LevelMeter from '../common/LevelMeter';

/** The highest level among `keyIds`. It renders only when the number of lit segments changes. */
const KeyMeter = ({keyIds, segmentCount, style}) => {
  const litCount = useLevelStore(({levelByKeyId}) =>
    Math.round(
      segmentCount * Math.max(0, ...keyIds.map(id => levelByKeyId[id] ?? 0)),
    ),
  );
  return (
    <LevelMeter
      level={litCount / segmentCount}
      segmentCount={segmentCount}
      style={style}
    />
  );
};

export default KeyMeter;
