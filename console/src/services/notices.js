import {notifications} from '@mantine/notifications';

const SUCCESS_DURATION_MS = 2500;

const showNotice = notice => {
  notifications.clean();
  notifications.show({
    withBorder: true,
    closeButtonProps: {'aria-label': 'Dismiss'},
    ...notice,
  });
};

export const showSuccess = message =>
  showNotice({
    message,
    color: 'green',
    role: 'status',
    autoClose: SUCCESS_DURATION_MS,
  });

/** Reports the failure of an action that has no form to show it in. */
export const showFailure = (title, error) =>
  showNotice({title, message: error.message, color: 'red', autoClose: false});
