import {Group, Loader, Text} from '@mantine/core';
import {ConnectionState, usePresenceStore} from '../../stores/presenceStore';

const ConnectionBanner = () => {
  const isReconnecting = usePresenceStore(
    state => state.connectionState === ConnectionState.RECONNECTING,
  );
  return (
    isReconnecting && (
      <Group role="status" bg="yellow" px="md" py={8} gap="sm" wrap="nowrap">
        <Loader size={16} color="black" flex="none" />
        <Text size="sm" c="black">
          <b>Reconnecting to the server.</b> This page may be out of date.
        </Text>
      </Group>
    )
  );
};

export default ConnectionBanner;
