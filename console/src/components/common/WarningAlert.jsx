import {Alert} from '@mantine/core';
import {mdiAlertOutline} from '@mdi/js';
import Icon from './Icon';

const WarningAlert = props => (
  <Alert
    color="yellow"
    p="sm"
    icon={<Icon path={mdiAlertOutline} />}
    {...props}
  />
);

export default WarningAlert;
