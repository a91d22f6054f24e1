import {Avatar} from '@mantine/core';
import {getInitials} from '../../domain/text';

const UserAvatar = ({user}) => (
  <Avatar aria-hidden color={user.disabled ? 'gray' : 'blue'}>
    {getInitials(user.displayName)}
  </Avatar>
);

export default UserAvatar;
