import {useInterval} from '@mantine/hooks';
import {useState} from 'react';
import classes from './LevelMeter.module.css';

const UPDATE_INTERVAL_MS = 60;
const FLOOR_DB = -60;
const SEGMENT_DB = 3;
const DECAY_DB_PER_UPDATE = 2;
const WARNING_DB = -9;
const OVERLOAD_DB = -3;
const SEGMENT_THRESHOLDS_DB = Array.from(
  {length: -FLOOR_DB / SEGMENT_DB},
  (_, index) => FLOOR_DB + index * SEGMENT_DB,
);

const getZone = thresholdDb => {
  if (thresholdDb >= OVERLOAD_DB) {
    return 'overload';
  }
  return thresholdDb >= WARNING_DB ? 'warning' : 'normal';
};

/** A peak meter from -60 to 0 dBFS. `getPeakLevel` returns a linear level from 0 to 1. */
const LevelMeter = ({getPeakLevel}) => {
  const [levelDb, setLevelDb] = useState(FLOOR_DB);

  const updateLevel = () => {
    const peakDb = Math.min(0, Math.round(20 * Math.log10(getPeakLevel())));
    setLevelDb(previousDb =>
      Math.max(FLOOR_DB, peakDb, previousDb - DECAY_DB_PER_UPDATE),
    );
  };
  useInterval(updateLevel, UPDATE_INTERVAL_MS, {autoInvoke: true});

  return (
    <div
      role="meter"
      aria-label="Input level"
      aria-valuemin={FLOOR_DB}
      aria-valuemax={0}
      aria-valuenow={levelDb}
      aria-valuetext={`${levelDb} dBFS`}
      className={classes.meter}>
      {SEGMENT_THRESHOLDS_DB.map(thresholdDb => (
        <span
          key={thresholdDb}
          className={classes.segment}
          data-zone={levelDb > thresholdDb ? getZone(thresholdDb) : undefined}
        />
      ))}
    </div>
  );
};

export default LevelMeter;
