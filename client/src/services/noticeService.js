import Toast from 'react-native-toast-message';

/** Notices are toasts and never modals, because a modal would release held talk. */
export const createNoticeService = () => ({
  /** `tone` is 'info', 'warning' or 'error'. */
  showNotice: ({title, detail, tone}) =>
    Toast.show({type: tone, text1: title, text2: detail}),
});
