import {useEffect, useState} from 'react';

const MIN_LEVEL_DB = -54;
const UPDATE_INTERVAL_MS = 80;

const OutputMeter = ({readPeak}) => {
  const [levelDb, setLevelDb] = useState(MIN_LEVEL_DB);
  useEffect(() => {
    const timer = setInterval(
      () => setLevelDb(Math.max(MIN_LEVEL_DB, 20 * Math.log10(readPeak()))),
      UPDATE_INTERVAL_MS,
    );
    return () => clearInterval(timer);
  }, [readPeak]);
  return (
    <meter
      aria-label="Output level"
      min={MIN_LEVEL_DB}
      max="0"
      value={levelDb}
    />
  );
};

export default OutputMeter;
