import {MantineProvider} from '@mantine/core';
import {Notifications} from '@mantine/notifications';
import {QueryClientProvider} from '@tanstack/react-query';
import {RouterProvider} from 'react-router/dom';
import {router} from './router';
import {queryClient} from './services/queryClient';
import {resolveCssVariables, theme} from './theme/theme';

const App = () => (
  <MantineProvider
    theme={theme}
    cssVariablesResolver={resolveCssVariables}
    forceColorScheme="dark">
    <QueryClientProvider client={queryClient}>
      <Notifications position="top-center" containerWidth={380} />
      <RouterProvider router={router} />
    </QueryClientProvider>
  </MantineProvider>
);

export default App;
