import {Alert} from '@mantine/core';
import {mdiAlertCircleOutline} from '@mdi/js';
import Icon from './Icon';

const ErrorAlert = ({error}) =>
  error && (
    <Alert color="red" p="sm" icon={<Icon path={mdiAlertCircleOutline} />}>
      {error.message}
    </Alert>
  );

export default ErrorAlert;
