import {Group, Stack} from '@mantine/core';
import ErrorAlert from './ErrorAlert';

/** A dialog's buttons with a warning or the error of its request, which stay in view while it scrolls. */
const DialogActions = ({warning, error, children}) => (
  <Stack
    pos="sticky"
    bottom={0}
    bg="dark.7"
    gap="sm"
    mx="-lg"
    mb="-lg"
    px="lg"
    pt="xs"
    pb="md"
    style={{zIndex: 3}}>
    {error ? <ErrorAlert error={error} /> : warning}
    <Group justify="flex-end" gap={8}>
      {children}
    </Group>
  </Stack>
);

export default DialogActions;
