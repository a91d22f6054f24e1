import {ClientEvent} from '@cuedial/protocol';
import {createLocationService} from './locationService';

const createService = () => {
  const sendRequest = jest.fn().mockResolvedValue({});
  const showNotice = jest.fn();
  const location = createLocationService({
    realtime: {sendRequest},
    notices: {showNotice},
  });
  return {location, sendRequest, showNotice};
};

test.each([
  [' Gallery ', 'Gallery'],
  ['', null],
])('the draft %j is submitted once, as %j', async (draft, locationLabel) => {
  const {location, sendRequest} = createService();

  location.setDraft(draft);
  await location.submitDraft();
  await location.submitDraft();

  expect(sendRequest.mock.calls).toEqual([
    [ClientEvent.PRESENCE_SET, {locationLabel}],
  ]);
});

test('a failed submission is reported, and keeps the draft until sign-out', async () => {
  const {location, sendRequest, showNotice} = createService();
  sendRequest.mockRejectedValue(new Error('Server not reachable'));

  location.setDraft('Gallery');
  await location.submitDraft();

  expect(showNotice).toHaveBeenCalledWith({
    title: 'Location not saved',
    detail: 'Server not reachable',
    tone: 'error',
  });
  expect(location.getDraft()).toBe('Gallery');
  location.stop();
  expect(location.getDraft()).toBeNull();
});
