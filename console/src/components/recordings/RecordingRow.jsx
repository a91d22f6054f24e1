import {Table} from '@mantine/core';
import {mdiDeleteOutline, mdiDownload, mdiPlay, mdiStop} from '@mdi/js';
import {
  formatClockTime,
  formatDate,
  formatDateTime,
  formatDuration,
  formatFileSize,
} from '../../domain/formats';
import {createRecordingUrl} from '../../services/api/recordingRequests';
import {showFailure} from '../../services/notices';
import IconButton from '../common/IconButton';
import ItemSummary from '../common/ItemSummary';
import RowMenu from '../common/RowMenu';
import StatusLabel from '../common/StatusLabel';

const downloadRecording = async recordingId => {
  try {
    // A navigation to the URL would trigger the warning about closing a publishing tab.
    const link = document.createElement('a');
    link.href = await createRecordingUrl(recordingId, {download: true});
    link.download = '';
    link.click();
  } catch (error) {
    showFailure('Could not download the recording', error);
  }
};

const RecordingRow = ({
  recording,
  isCompact,
  isSelected,
  onSelect,
  onDelete,
}) => {
  const {id, channelName, startedAt, endedAt, durationMs, sizeBytes} =
    recording;
  const name = `${channelName}, ${formatDateTime(startedAt)}`;
  const length = endedAt ? (
    formatDuration(durationMs / 1000)
  ) : (
    <StatusLabel color="red">Recording</StatusLabel>
  );

  return (
    <Table.Tr>
      <Table.Td>
        <ItemSummary
          leading={
            <IconButton
              icon={isSelected ? mdiStop : mdiPlay}
              label={`${isSelected ? 'Stop' : 'Play'} ${name}`}
              radius="xl"
              color="blue"
              variant={isSelected ? 'filled' : 'light'}
              onClick={() => onSelect(isSelected ? null : recording)}
            />
          }
          name={channelName}
          detail={
            isCompact ? (
              <>
                {formatDateTime(startedAt)}
                <div>{length}</div>
              </>
            ) : (
              formatDate(startedAt)
            )
          }
        />
      </Table.Td>
      {!isCompact && (
        <>
          <Table.Td>
            {formatClockTime(startedAt)} –{' '}
            {endedAt ? formatClockTime(endedAt) : 'now'}
          </Table.Td>
          <Table.Td>{length}</Table.Td>
          <Table.Td visibleFrom="md">
            {endedAt && formatFileSize(sizeBytes)}
          </Table.Td>
        </>
      )}
      <Table.Td w={52}>
        <RowMenu
          name={name}
          items={[
            {
              label: 'Download',
              icon: mdiDownload,
              onClick: () => downloadRecording(id),
            },
            {
              label: 'Delete',
              icon: mdiDeleteOutline,
              color: 'red',
              onClick: onDelete,
            },
          ]}
        />
      </Table.Td>
    </Table.Tr>
  );
};

export default RecordingRow;
