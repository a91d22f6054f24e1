import {Button} from '@mantine/core';
import {mdiMagnify} from '@mdi/js';
import {Link} from 'react-router';
import StateMessage from '../components/common/StateMessage';

const NotFoundPage = () => (
  <StateMessage
    icon={mdiMagnify}
    title="Page not found"
    description="The console has no page at this address.">
    <Button variant="default" component={Link} to="/users">
      Go to Users
    </Button>
  </StateMessage>
);

export default NotFoundPage;
