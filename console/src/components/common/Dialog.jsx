import {Modal} from '@mantine/core';
import {useEffect, useState} from 'react';

/** A menu item is removed when its menu closes, so the menu's button takes the focus back. */
const findOpener = () => {
  const {activeElement} = document;
  const menu = activeElement.closest('[role=menu]');
  return menu
    ? document.getElementById(menu.getAttribute('aria-labelledby'))
    : activeElement;
};

/** A modal that is open while it is mounted. */
const Dialog = props => {
  const [opener] = useState(findOpener);
  useEffect(() => () => opener?.focus(), [opener]);
  return <Modal opened returnFocus={false} {...props} />;
};

export default Dialog;
