import {ActionIcon} from '@mantine/core';
import Icon from './Icon';

const IconButton = ({icon, label, ...buttonProps}) => (
  <ActionIcon aria-label={label} title={label} {...buttonProps}>
    <Icon path={icon} size={22} />
  </ActionIcon>
);

export default IconButton;
