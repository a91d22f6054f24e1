import {Box, Button, Group} from '@mantine/core';
import {
  isPublicationActive,
  usePublicationStore,
} from '../../stores/publicationStore';
import PublishDialog from '../publishing/PublishDialog';
import StopPublishingDialog from '../publishing/StopPublishingDialog';
import IngestDialog from './IngestDialog';
import SignalStatus from './SignalStatus';

const FeedControls = ({channel, openDialog}) => {
  const isPublishing = usePublicationStore(state =>
    isPublicationActive(state.publicationByChannelId[channel.id]),
  );

  return (
    <Group gap={8}>
      <Box flex={{base: '1 0 100%', xs: '1 0 auto'}} miw={124}>
        <SignalStatus channel={channel} />
      </Box>
      <Button
        variant="default"
        flex={{base: '1 0 auto', xs: 'none'}}
        w={208}
        px={0}
        onClick={() =>
          openDialog(isPublishing ? StopPublishingDialog : PublishDialog, {
            channel,
          })
        }>
        {isPublishing ? 'Stop publishing' : 'Publish from this computer'}
      </Button>
      <Button
        variant="default"
        flex={{base: '1 0 auto', xs: 'none'}}
        onClick={() => openDialog(IngestDialog, {channel})}>
        Encoder
      </Button>
    </Group>
  );
};

export default FeedControls;
