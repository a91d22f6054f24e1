import {Paper, Stack} from '@mantine/core';

/** Stays in view above the bottom navigation while its page scrolls. */
const BottomBar = ({label, children}) => (
  <Paper
    component="section"
    aria-label={label}
    pos="sticky"
    bottom="calc(var(--app-shell-footer-offset, 0px) + 0.5rem)"
    p="sm"
    bg="var(--cuedial-color-tile)"
    bd="1px solid blue.5"
    style={{zIndex: 5, boxShadow: '0 0 1.5rem 0.5rem black'}}>
    <Stack gap="xs">{children}</Stack>
  </Paper>
);

export default BottomBar;
