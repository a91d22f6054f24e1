import {UnstyledButton} from '@mantine/core';
import {
  mdiAccountGroup,
  mdiCog,
  mdiForum,
  mdiRecordCircleOutline,
  mdiViewGrid,
} from '@mdi/js';
import {NavLink} from 'react-router';
import Icon from '../common/Icon';
import classes from './NavigationLinks.module.css';

const LINKS = [
  {path: '/users', label: 'Users', icon: mdiAccountGroup},
  {path: '/channels', label: 'Channels', icon: mdiForum},
  {path: '/panels', label: 'Panels', icon: mdiViewGrid},
  {path: '/recordings', label: 'Recordings', icon: mdiRecordCircleOutline},
  {path: '/settings', label: 'Settings', icon: mdiCog},
];

const NavigationLinks = () => (
  <div className={classes.list}>
    {LINKS.map(({path, label, icon}) => (
      <UnstyledButton
        key={path}
        component={NavLink}
        to={path}
        className={classes.link}>
        <Icon path={icon} size={22} />
        {label}
      </UnstyledButton>
    ))}
  </div>
);

export default NavigationLinks;
