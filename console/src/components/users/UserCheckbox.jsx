import {Checkbox, Group} from '@mantine/core';
import ItemSummary from '../common/ItemSummary';

const UserCheckbox = ({name, detail, ...checkboxProps}) => (
  <Group component="label" px="sm" mih={52} style={{cursor: 'pointer'}}>
    <ItemSummary
      leading={<Checkbox radius="sm" {...checkboxProps} />}
      name={name}
      detail={detail}
    />
  </Group>
);

export default UserCheckbox;
