import {formatCount} from '../../domain/text';
import {CHANNEL_KINDS} from '../../domain/vocabulary';
import AddButton from '../common/AddButton';
import IconTile from '../common/IconTile';
import ItemSummary from '../common/ItemSummary';
import Section from '../common/Section';
import StateMessage from '../common/StateMessage';
import ChannelDialog from './ChannelDialog';
import ChannelMenu from './ChannelMenu';
import classes from './ChannelSection.module.css';
import FeedControls from './FeedControls';
import RecordingSwitch from './RecordingSwitch';

const ChannelSection = ({kind, channels, openDialog}) => {
  const {icon, noun, title, description, examples} = CHANNEL_KINDS[kind];

  return (
    <Section
      title={title}
      description={description}
      actions={
        <AddButton onClick={() => openDialog(ChannelDialog, {kind})}>
          Add {noun}
        </AddButton>
      }>
      {channels.length === 0 ? (
        <StateMessage
          icon={icon}
          title={`No ${noun}s yet`}
          description={`Add one, such as ${examples}, then put it on a key panel.`}
        />
      ) : (
        <ul className={classes.list}>
          {channels.map(channel => (
            <li key={channel.id} className={classes.row}>
              <ItemSummary
                leading={<IconTile path={icon} />}
                name={channel.name}
                detail={
                  channel.keyCount === 0
                    ? 'On no panel'
                    : `On ${formatCount(channel.keyCount, 'key')}`
                }
              />
              {kind === 'program' && (
                <div className={classes.feedControls}>
                  <FeedControls channel={channel} openDialog={openDialog} />
                </div>
              )}
              <RecordingSwitch channel={channel} />
              <ChannelMenu channel={channel} openDialog={openDialog} />
            </li>
          ))}
        </ul>
      )}
    </Section>
  );
};

export default ChannelSection;
