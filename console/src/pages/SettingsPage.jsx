import {Box, Stack} from '@mantine/core';
import {useQuery} from '@tanstack/react-query';
import CopyField from '../components/common/CopyField';
import Page from '../components/common/Page';
import QueryBoundary from '../components/common/QueryBoundary';
import Section from '../components/common/Section';
import SettingsForm from '../components/settings/SettingsForm';
import {settingsQuery} from '../services/queries';

const SettingsPage = () => {
  const query = useQuery(settingsQuery);

  return (
    <Page title="Settings">
      <Stack maw={640}>
        <QueryBoundary queries={[query]} subject="the settings">
          {settings => (
            <Section
              title="Server"
              description="These apply to everyone on this server.">
              <SettingsForm settings={settings} />
            </Section>
          )}
        </QueryBoundary>
        <Section
          title="Connecting the app"
          description="Give each user this address with their username and password.">
          <Box p="md">
            <CopyField
              label="Server address"
              description="The address of this console. Phones must be able to reach it."
              value={window.location.origin}
            />
          </Box>
        </Section>
      </Stack>
    </Page>
  );
};

export default SettingsPage;
