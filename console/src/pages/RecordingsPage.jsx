import {Paper} from '@mantine/core';
import {useQuery} from '@tanstack/react-query';
import {useState} from 'react';
import ListPagination from '../components/common/ListPagination';
import Page from '../components/common/Page';
import QueryBoundary from '../components/common/QueryBoundary';
import DeleteRecordingDialog from '../components/recordings/DeleteRecordingDialog';
import NoRecordingsMessage from '../components/recordings/NoRecordingsMessage';
import RecorderFaultAlert from '../components/recordings/RecorderFaultAlert';
import RecordingFilters from '../components/recordings/RecordingFilters';
import RecordingPlayer from '../components/recordings/RecordingPlayer';
import RecordingTable from '../components/recordings/RecordingTable';
import {useDialog} from '../hooks/useDialog';
import {useRecordingFilter} from '../hooks/useRecordingFilter';
import {createRecordingsQuery} from '../services/queries';

const RecordingsPage = () => {
  const {filter, isFiltered, updateFilter, clearFilter} = useRecordingFilter();
  const query = useQuery(createRecordingsQuery(filter));
  const [selectedRecording, setSelectedRecording] = useState(null);
  const [dialog, openDialog] = useDialog();

  const confirmDeletion = recording =>
    openDialog(DeleteRecordingDialog, {
      recording,
      onDeleted: () =>
        setSelectedRecording(selected =>
          selected?.id === recording.id ? null : selected,
        ),
    });

  return (
    <Page title="Recordings">
      <RecorderFaultAlert isResolved />
      <RecordingFilters filter={filter} onChange={updateFilter} />
      <QueryBoundary queries={[query]} subject="the recordings">
        {({recordings, totalCount}) =>
          recordings.length === 0 ? (
            <Paper>
              <NoRecordingsMessage
                isFiltered={isFiltered}
                onClearFilter={clearFilter}
              />
            </Paper>
          ) : (
            <>
              <Paper>
                <RecordingTable
                  recordings={recordings}
                  selectedId={selectedRecording?.id}
                  onSelect={setSelectedRecording}
                  onDelete={confirmDeletion}
                />
              </Paper>
              <ListPagination
                pageNumber={Math.floor(filter.offset / filter.limit) + 1}
                pageSize={filter.limit}
                totalCount={totalCount}
                onChange={pageNumber =>
                  updateFilter({offset: (pageNumber - 1) * filter.limit})
                }
              />
            </>
          )
        }
      </QueryBoundary>
      {selectedRecording && (
        <RecordingPlayer
          key={selectedRecording.id}
          recording={selectedRecording}
          onClose={() => setSelectedRecording(null)}
        />
      )}
      {dialog}
    </Page>
  );
};

export default RecordingsPage;
