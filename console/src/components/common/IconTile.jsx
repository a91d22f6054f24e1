import {ThemeIcon} from '@mantine/core';
import Icon from './Icon';

const IconTile = ({path}) => (
  <ThemeIcon size={38} variant="light" color="gray" visibleFrom="xs">
    <Icon path={path} />
  </ThemeIcon>
);

export default IconTile;
