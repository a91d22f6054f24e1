import {Group, Slider} from '@mantine/core';
import {
  mdiClose,
  mdiFastForward10,
  mdiPause,
  mdiPlay,
  mdiRewind10,
} from '@mdi/js';
import {
  formatClockTime,
  formatDate,
  formatDuration,
} from '../../domain/formats';
import {useRecordingPlayback} from '../../hooks/useRecordingPlayback';
import BottomBar from '../common/BottomBar';
import ErrorAlert from '../common/ErrorAlert';
import IconButton from '../common/IconButton';
import ItemSummary from '../common/ItemSummary';

const SKIP_SECONDS = 10;

const RecordingPlayer = ({recording, onClose}) => {
  const playback = useRecordingPlayback(recording.id);
  const {isPlaying, positionSeconds, durationSeconds, seekToPosition} =
    playback;
  // Recordings keep silence, so a position maps to the time of day at which it was spoken.
  const getTimeAtPosition = seconds =>
    Date.parse(recording.startedAt) + seconds * 1000;
  const formatPosition = seconds => formatClockTime(getTimeAtPosition(seconds));

  return (
    <BottomBar label="Player">
      <audio {...playback.audioProps} />
      <ErrorAlert error={playback.error} />
      <Group
        gap={4}
        pl={4}
        wrap="nowrap"
        style={{fontVariantNumeric: 'tabular-nums'}}>
        <ItemSummary
          name={recording.channelName}
          detail={`${formatPosition(positionSeconds)} · ${formatDate(getTimeAtPosition(positionSeconds))}`}
          isSingleLine
        />
        <IconButton
          icon={mdiRewind10}
          label={`Back ${SKIP_SECONDS} seconds`}
          onClick={() => seekToPosition(positionSeconds - SKIP_SECONDS)}
        />
        <IconButton
          icon={isPlaying ? mdiPause : mdiPlay}
          label={isPlaying ? 'Pause' : 'Play'}
          variant="filled"
          color="blue"
          radius="xl"
          onClick={playback.togglePlayback}
        />
        <IconButton
          icon={mdiFastForward10}
          label={`Forward ${SKIP_SECONDS} seconds`}
          onClick={() => seekToPosition(positionSeconds + SKIP_SECONDS)}
        />
        <IconButton icon={mdiClose} label="Close player" onClick={onClose} />
      </Group>
      <Group
        gap="sm"
        px={4}
        wrap="nowrap"
        fz="xs"
        c="dimmed"
        style={{fontVariantNumeric: 'tabular-nums'}}>
        <span>{formatDuration(positionSeconds)}</span>
        <Slider
          flex={1}
          color="blue.5"
          thumbSize={20}
          styles={{root: {height: 32}, trackContainer: {height: 44}}}
          thumbLabel="Position"
          label={formatPosition}
          disabled={durationSeconds === 0}
          max={durationSeconds}
          value={positionSeconds}
          onChange={seekToPosition}
        />
        <span>{formatDuration(durationSeconds)}</span>
      </Group>
    </BottomBar>
  );
};

export default RecordingPlayer;
