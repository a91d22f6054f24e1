import {useQuery} from '@tanstack/react-query';
import ChannelSection from '../components/channels/ChannelSection';
import Page from '../components/common/Page';
import QueryBoundary from '../components/common/QueryBoundary';
import {CHANNEL_KINDS} from '../domain/vocabulary';
import {useDialog} from '../hooks/useDialog';
import {channelsQuery} from '../services/queries';

const ChannelsPage = () => {
  const query = useQuery(channelsQuery);
  const [dialog, openDialog] = useDialog();

  return (
    <Page title="Channels">
      <QueryBoundary queries={[query]} subject="the channels">
        {channels =>
          Object.keys(CHANNEL_KINDS).map(kind => (
            <ChannelSection
              key={kind}
              kind={kind}
              channels={channels.filter(channel => channel.kind === kind)}
              openDialog={openDialog}
            />
          ))
        }
      </QueryBoundary>
      {dialog}
    </Page>
  );
};

export default ChannelsPage;
