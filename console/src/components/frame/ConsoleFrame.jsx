import {AppShell, Group, Stack} from '@mantine/core';
import {useElementSize} from '@mantine/hooks';
import {useEffect} from 'react';
import {Outlet, ScrollRestoration} from 'react-router';
import {useCompactLayout} from '../../hooks/useCompactLayout';
import {useConsoleHeading} from '../../hooks/useConsoleHeading';
import {connectRealtime} from '../../services/realtimeService';
import ItemSummary from '../common/ItemSummary';
import Logo from '../common/Logo';
import PublicationList from '../publishing/PublicationList';
import RecorderFaultAlert from '../recordings/RecorderFaultAlert';
import AccountMenu from './AccountMenu';
import ConnectionBanner from './ConnectionBanner';
import NavigationLinks from './NavigationLinks';

const TITLE_BAR_HEIGHT = 64;

const ConsoleFrame = ({user}) => {
  const isCompact = useCompactLayout();
  const {title, subtitle} = useConsoleHeading();
  const {ref: bannersRef, height: bannersHeight} = useElementSize();
  useEffect(connectRealtime, []);

  return (
    <AppShell
      header={{height: TITLE_BAR_HEIGHT + bannersHeight}}
      navbar={isCompact ? undefined : {width: {base: 104, lg: 208}}}
      footer={isCompact ? {height: 68} : undefined}
      padding={{base: 'sm', sm: 'lg'}}
      transitionDuration={0}
      withBorder={false}>
      <AppShell.Header>
        <Group h={TITLE_BAR_HEIGHT} px="md" wrap="nowrap">
          <ItemSummary
            isSingleLine
            leading={<Logo size={36} />}
            name={title}
            detail={subtitle}
          />
          <AccountMenu user={user} />
        </Group>
        <div ref={bannersRef}>
          <ConnectionBanner />
          <PublicationList />
        </div>
      </AppShell.Header>
      {isCompact ? (
        <AppShell.Footer component="nav">
          <NavigationLinks />
        </AppShell.Footer>
      ) : (
        <AppShell.Navbar>
          <NavigationLinks />
        </AppShell.Navbar>
      )}
      <AppShell.Main>
        <Stack maw={1160} mx="auto">
          <RecorderFaultAlert isResolved={false} />
          <Outlet />
        </Stack>
      </AppShell.Main>
      <ScrollRestoration />
    </AppShell>
  );
};

export default ConsoleFrame;
