import {Button} from '@mantine/core';
import {mdiPlus} from '@mdi/js';
import Icon from './Icon';

const AddButton = props => (
  <Button leftSection={<Icon path={mdiPlus} />} {...props} />
);

export default AddButton;
