import Toast from 'react-native-toast-message';

let isNoticeVisible = false;

/** The `Toast` props that keep `dismissNotice` informed. */
export const NOTICE_VISIBILITY_HANDLERS = {
  onShow: () => {
    isNoticeVisible = true;
  },
  onHide: () => {
    isNoticeVisible = false;
  },
};

/** Hides the current notice, and returns whether there was one. */
export const dismissNotice = () => {
  const wasVisible = isNoticeVisible;
  Toast.hide();
  return wasVisible;
};
