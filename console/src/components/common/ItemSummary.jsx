import {Box, Group, Text} from '@mantine/core';

/** The start of a row: an avatar or icon, a name of any length or script, and one detail. */
const ItemSummary = ({leading, name, detail}) => (
  <Group gap="sm" wrap="nowrap" flex={1} miw={0}>
    {leading}
    <Box miw={0}>
      <Text dir="auto" ta="left" size="sm" fw={600} truncate title={name}>
        {name}
      </Text>
      <Text component="div" fz={13} c="dimmed" lineClamp={2}>
        {detail}
      </Text>
    </Box>
  </Group>
);

export default ItemSummary;
