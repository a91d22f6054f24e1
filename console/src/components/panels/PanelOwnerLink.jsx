import {NavLink} from '@mantine/core';
import {memo} from 'react';
import {Link} from 'react-router';
import {describePanelOwner} from '../../domain/vocabulary';
import ItemSummary from '../common/ItemSummary';
import UserAvatar from '../users/UserAvatar';

const revealElement = element => {
  element?.scrollIntoView({block: 'nearest', container: 'nearest'});
};

const PanelOwnerLink = ({user, isSelected}) => (
  <NavLink
    ref={isSelected ? revealElement : undefined}
    component={Link}
    to={`/panels/${user.id}`}
    aria-current={isSelected ? 'page' : undefined}
    bdrs="md"
    px={8}
    label={
      <ItemSummary
        isSingleLine
        leading={<UserAvatar user={user} />}
        name={user.displayName}
        detail={describePanelOwner(user.role, user.keyCount)}
      />
    }
  />
);

export default memo(PanelOwnerLink);
