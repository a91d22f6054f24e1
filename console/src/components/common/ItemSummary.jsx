import {Box, Group, Text} from '@mantine/core';

/** The start of a row: an avatar or icon, a name of any length or script, and one detail. */
const ItemSummary = ({leading, name, detail, isSingleLine = false}) => {
  const overflowProps = isSingleLine ? {truncate: true} : {lineClamp: 2};
  return (
    <Group gap="sm" wrap="nowrap" flex={1} miw={0}>
      {leading}
      <Box miw={0}>
        <Text
          dir="auto"
          w="fit-content"
          maw="100%"
          size="sm"
          fw={600}
          title={name}
          {...overflowProps}>
          {name}
        </Text>
        <Text component="div" fz={13} c="dimmed" {...overflowProps}>
          {detail}
        </Text>
      </Box>
    </Group>
  );
};

export default ItemSummary;
