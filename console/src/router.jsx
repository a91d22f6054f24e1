import {createBrowserRouter, Navigate} from 'react-router';
import SessionGate from './components/frame/SessionGate';
import ChannelsPage from './pages/ChannelsPage';
import ErrorPage from './pages/ErrorPage';
import NotFoundPage from './pages/NotFoundPage';
import PanelsPage from './pages/PanelsPage';
import RecordingsPage from './pages/RecordingsPage';
import SettingsPage from './pages/SettingsPage';
import UsersPage from './pages/UsersPage';

const pageRoutes = [
  {index: true, element: <Navigate to="/users" replace />},
  {path: 'users', Component: UsersPage},
  {path: 'channels', Component: ChannelsPage},
  {path: 'panels/:userId?', Component: PanelsPage},
  {path: 'recordings', Component: RecordingsPage},
  {path: 'settings', Component: SettingsPage},
  {path: '*', Component: NotFoundPage},
];

export const router = createBrowserRouter(
  [
    {
      Component: SessionGate,
      ErrorBoundary: ErrorPage,
      // The inner boundary keeps the navigation and the publishing controls after a page error.
      children: [{ErrorBoundary: ErrorPage, children: pageRoutes}],
    },
  ],
  {basename: import.meta.env.BASE_URL},
);
