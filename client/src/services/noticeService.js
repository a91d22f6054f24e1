import Toast from 'react-native-toast-message';

/** Notices are toasts and never modals, because a modal would release held talk. */
export const createNoticeService = () => {
  let latestToast = null;

  return {
    /**
     * `tone` is 'info', 'warning' or 'error'. Returns a function that hides this notice, unless
     * another has replaced it.
     */
    showNotice({title, detail, tone}) {
      const toast = {type: tone, text1: title, text2: detail};
      latestToast = toast;
      Toast.show(toast);
      return () => {
        if (latestToast === toast) {
          latestToast = null;
          Toast.hide();
        }
      };
    },
  };
};
