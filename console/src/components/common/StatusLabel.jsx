import {Box, Group, Text} from '@mantine/core';

/** A dot and a word. Without `color` the dot is hollow, which marks an inactive state. */
const StatusLabel = ({color, size = 'sm', children}) => (
  <Group gap={8} wrap="nowrap">
    <Box
      w={8}
      h={8}
      flex="none"
      bdrs="50%"
      bg={color && `${color}.5`}
      bd={color ? undefined : '1.5px solid dark.3'}
    />
    <Text size={size} c={color ?? 'dimmed'} truncate>
      {children}
    </Text>
  </Group>
);

export default StatusLabel;
