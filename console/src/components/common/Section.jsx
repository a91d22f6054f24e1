import {Box, Divider, Group, Paper, Text, Title} from '@mantine/core';

const Section = ({title, description, actions, children}) => (
  <Paper component="section" aria-label={title}>
    <Group p="md" gap="sm">
      <Box flex="1 1 15rem" miw={0}>
        <Title order={2}>
          <bdi>{title}</bdi>
        </Title>
        <Text size="sm" c="dimmed">
          {description}
        </Text>
      </Box>
      {actions && <Group gap="sm">{actions}</Group>}
    </Group>
    <Divider color="dark.5" />
    {children}
  </Paper>
);

export default Section;
