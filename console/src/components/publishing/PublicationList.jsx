import {usePublicationStore} from '../../stores/publicationStore';
import PublicationBar from './PublicationBar';

const PublicationList = () => {
  const publicationByChannelId = usePublicationStore(
    state => state.publicationByChannelId,
  );
  return Object.entries(publicationByChannelId).map(
    ([channelId, publication]) => (
      <PublicationBar key={channelId} publication={publication} />
    ),
  );
};

export default PublicationList;
