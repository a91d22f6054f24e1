import {EmptyState} from '@mantine/core';
import Icon from './Icon';

/** An empty or error state. `children` are the actions that resolve it. */
const StateMessage = ({icon, color = 'gray', title, description, children}) => (
  <EmptyState
    size="sm"
    variant="light"
    color={color}
    icon={<Icon path={icon} />}
    title={title}
    description={description}
    styles={{
      title: {fontSize: 'var(--mantine-font-size-md)'},
      description: {fontSize: 'var(--mantine-font-size-sm)'},
    }}
    px="md"
    py={40}>
    {children && <EmptyState.Actions mt="xs">{children}</EmptyState.Actions>}
  </EmptyState>
);

export default StateMessage;
