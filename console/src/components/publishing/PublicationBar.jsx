import {Box, Button, Flex, Group, Text} from '@mantine/core';
import {mdiPodcast} from '@mdi/js';
import {useCurrentChannel} from '../../hooks/useCurrentChannel';
import {useDialog} from '../../hooks/useDialog';
import {
  getPublicationPeakLevel,
  stopPublication,
} from '../../services/publishing/publicationService';
import {
  isPublicationActive,
  PublicationState,
} from '../../stores/publicationStore';
import Icon from '../common/Icon';
import LevelMeter from './LevelMeter';
import StopPublishingDialog from './StopPublishingDialog';

const APPEARANCE_BY_STATE = {
  [PublicationState.CONNECTING]: {color: 'blue', label: 'Connecting'},
  [PublicationState.PUBLISHING]: {color: 'green', label: 'Publishing'},
  [PublicationState.RECONNECTING]: {color: 'yellow', label: 'Reconnecting'},
  [PublicationState.FAILED]: {color: 'red', label: 'Stopped publishing'},
};

const PublicationBar = ({publication}) => {
  const channel = useCurrentChannel(publication.channel);
  const [dialog, openDialog] = useDialog();
  const {state, inputLabel, failureMessage} = publication;
  const {color, label} = APPEARANCE_BY_STATE[state];
  const isActive = isPublicationActive(publication);

  return (
    <Group
      component="section"
      aria-label={`Publication of ${channel.name}`}
      bg={`var(--mantine-color-${color}-light)`}
      c={color}
      px="md"
      py={6}
      gap="sm"
      wrap="nowrap">
      <Icon path={mdiPodcast} size={24} />
      <Flex
        flex={1}
        miw={0}
        gap={4}
        direction={{base: 'column', sm: 'row'}}
        align={{sm: 'center'}}>
        <Box role="status" flex={1} miw={0}>
          <Text size="sm" fw={600} truncate>
            {label} <bdi>{channel.name}</bdi>
          </Text>
          <Text
            size="xs"
            c="dark.1"
            visibleFrom={failureMessage ? undefined : 'sm'}>
            {failureMessage ?? inputLabel}
          </Text>
        </Box>
        {isActive && (
          <Box w={{sm: 240}}>
            <LevelMeter
              getPeakLevel={() => getPublicationPeakLevel(channel.id)}
            />
          </Box>
        )}
      </Flex>
      {isActive ? (
        <Button
          variant="default"
          onClick={() => openDialog(StopPublishingDialog, {channel})}>
          Stop
        </Button>
      ) : (
        <Button variant="default" onClick={() => stopPublication(channel.id)}>
          Dismiss
        </Button>
      )}
      {dialog}
    </Group>
  );
};

export default PublicationBar;
