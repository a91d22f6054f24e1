import {Group, Stack, Title} from '@mantine/core';
import {useDocumentTitle} from '@mantine/hooks';

const Page = ({title, action, children}) => {
  useDocumentTitle(`${title} · Cuedial`);
  return (
    <Stack>
      <Group justify="space-between" mih={44}>
        <Title order={1}>{title}</Title>
        {action}
      </Group>
      {children}
    </Stack>
  );
};

export default Page;
