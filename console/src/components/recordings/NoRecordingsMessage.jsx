import {Button} from '@mantine/core';
import {mdiMagnify, mdiRecordCircleOutline} from '@mdi/js';
import {Link} from 'react-router';
import StateMessage from '../common/StateMessage';

const NoRecordingsMessage = ({isFiltered, onClearFilter}) =>
  isFiltered ? (
    <StateMessage
      icon={mdiMagnify}
      title="No recording matches"
      description="Try another channel or time.">
      <Button variant="default" onClick={onClearFilter}>
        Show all recordings
      </Button>
    </StateMessage>
  ) : (
    <StateMessage
      icon={mdiRecordCircleOutline}
      title="No recordings yet"
      description="Switch on Record for a channel. Direct and IFB talk is never recorded.">
      <Button variant="default" component={Link} to="/channels">
        Go to Channels
      </Button>
    </StateMessage>
  );

export default NoRecordingsMessage;
