import {Menu} from '@mantine/core';
import {mdiDotsVertical} from '@mdi/js';
import Icon from './Icon';
import IconButton from './IconButton';

/** Each of `items` is `{label, icon}` with further props of `Menu.Item`, or false to omit it. */
const RowMenu = ({name, items}) => (
  <Menu>
    <Menu.Target>
      <IconButton icon={mdiDotsVertical} label={`Actions for ${name}`} />
    </Menu.Target>
    <Menu.Dropdown>
      {items.filter(Boolean).map(({label, icon, ...itemProps}) => (
        <Menu.Item
          key={label}
          leftSection={<Icon path={icon} />}
          {...itemProps}>
          {label}
        </Menu.Item>
      ))}
    </Menu.Dropdown>
  </Menu>
);

export default RowMenu;
