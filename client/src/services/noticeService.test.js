import Toast from 'react-native-toast-message';
import {createNoticeService} from './noticeService';

jest.mock('react-native-toast-message', () => ({
  show: jest.fn(),
  hide: jest.fn(),
}));

test('hiding a replaced notice leaves the newer one visible', () => {
  const {showNotice} = createNoticeService();
  const hideClosure = showNotice({title: 'Microphone closed', tone: 'warning'});
  const hideCall = showNotice({title: 'Director is calling', tone: 'warning'});

  hideClosure();
  expect(Toast.hide).not.toHaveBeenCalled();
  hideCall();
  expect(Toast.hide).toHaveBeenCalledTimes(1);
});
