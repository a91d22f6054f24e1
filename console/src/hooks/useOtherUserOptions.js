import {useQuery} from '@tanstack/react-query';
import {ROLES} from '../domain/vocabulary';
import {usersQuery} from '../services/queries';

/** Returns every user except `excludedUserId` as select options, grouped by role. */
export const useOtherUserOptions = excludedUserId => {
  const {data: users} = useQuery(usersQuery);
  const usersByName = Map.groupBy(users, user => user.displayName);
  const createOption = ({id, displayName, username}) => ({
    value: id,
    label:
      usersByName.get(displayName).length > 1
        ? `${displayName} (${username})`
        : displayName,
  });

  return Object.entries(ROLES)
    .map(([role, {label}]) => ({
      group: label,
      items: users
        .filter(user => user.role === role && user.id !== excludedUserId)
        .map(createOption),
    }))
    .filter(({items}) => items.length > 0);
};
