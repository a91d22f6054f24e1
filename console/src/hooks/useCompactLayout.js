import {useMatches} from '@mantine/core';

/** Whether the viewport is narrower than the theme's `breakpoint`. */
export const useCompactLayout = (breakpoint = 'sm') =>
  useMatches(
    {base: true, [breakpoint]: false},
    {getInitialValueInEffect: false},
  );
