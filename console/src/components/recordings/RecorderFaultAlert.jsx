import {useQuery} from '@tanstack/react-query';
import {formatDateTime} from '../../domain/formats';
import {recorderStatusQuery} from '../../services/queries';
import WarningAlert from '../common/WarningAlert';

/** Shows the recorder's latest fault if its `resolved` flag equals `isResolved`. */
const RecorderFaultAlert = ({isResolved}) => {
  const fault = useQuery(recorderStatusQuery).data?.fault;
  return (
    fault?.resolved === isResolved && (
      <WarningAlert
        color={isResolved ? 'yellow' : 'red'}
        title={
          isResolved ? 'Recording was interrupted' : 'Recording has stopped'
        }>
        <div>
          {formatDateTime(fault.occurredAt)}: {fault.message}
        </div>
        {isResolved
          ? 'Recordings have a gap at that time. Live audio was not affected.'
          : 'Live audio is not affected. The server keeps trying to resume.'}
      </WarningAlert>
    )
  );
};

export default RecorderFaultAlert;
