import {
  mdiDeleteOutline,
  mdiPencilOutline,
  mdiRecordCircleOutline,
} from '@mdi/js';
import {Link} from 'react-router';
import RowMenu from '../common/RowMenu';
import ChannelDialog from './ChannelDialog';
import DeleteChannelDialog from './DeleteChannelDialog';

const ChannelMenu = ({channel, openDialog}) => (
  <RowMenu
    name={channel.name}
    items={[
      {
        label: 'Rename',
        icon: mdiPencilOutline,
        onClick: () => openDialog(ChannelDialog, {channel, kind: channel.kind}),
      },
      {
        label: 'Show recordings',
        icon: mdiRecordCircleOutline,
        component: Link,
        to: `/recordings?channelId=${channel.id}`,
      },
      {
        label: 'Delete',
        icon: mdiDeleteOutline,
        color: 'red',
        onClick: () => openDialog(DeleteChannelDialog, {channel}),
      },
    ]}
  />
);

export default ChannelMenu;
