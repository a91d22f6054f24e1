import {Button} from '@mantine/core';
import {mdiAlertCircleOutline} from '@mdi/js';
import StateMessage from '../components/common/StateMessage';

const ErrorPage = () => (
  <StateMessage
    icon={mdiAlertCircleOutline}
    color="red"
    title="This page could not be shown"
    description="The intercom keeps running. Reload the console to continue.">
    <Button variant="default" onClick={() => window.location.reload()}>
      Reload
    </Button>
  </StateMessage>
);

export default ErrorPage;
