import {useQuery} from '@tanstack/react-query';
import {channelsQuery, createPanelQuery} from '../../services/queries';
import QueryBoundary from '../common/QueryBoundary';
import PanelEditor from './PanelEditor';

const PanelLoader = ({owner}) => {
  const queries = [
    useQuery(createPanelQuery(owner.id)),
    useQuery(channelsQuery),
  ];
  return (
    <QueryBoundary queries={queries} subject="the panel">
      {panel => <PanelEditor owner={owner} savedPanel={panel} />}
    </QueryBoundary>
  );
};

export default PanelLoader;
