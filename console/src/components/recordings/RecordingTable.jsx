import {Table} from '@mantine/core';
import {useCompactLayout} from '../../hooks/useCompactLayout';
import RecordingRow from './RecordingRow';

const RecordingTable = ({recordings, selectedId, onSelect, onDelete}) => {
  const isCompact = useCompactLayout();

  return (
    <Table aria-label="Recordings" tabularNums>
      {!isCompact && (
        <Table.Thead>
          <Table.Tr>
            <Table.Th>Channel</Table.Th>
            <Table.Th w={{base: 176, md: 240}}>Time</Table.Th>
            <Table.Th w={{base: 120, md: 140}}>Length</Table.Th>
            <Table.Th w={120} visibleFrom="md">
              Size
            </Table.Th>
            <Table.Th w={52} aria-label="Actions" />
          </Table.Tr>
        </Table.Thead>
      )}
      <Table.Tbody>
        {recordings.map(recording => (
          <RecordingRow
            key={recording.id}
            recording={recording}
            isCompact={isCompact}
            isSelected={recording.id === selectedId}
            onSelect={onSelect}
            onDelete={() => onDelete(recording)}
          />
        ))}
      </Table.Tbody>
    </Table>
  );
};

export default RecordingTable;
