import {ClientEvent} from '@cuedial/protocol';
import {createLocationService} from './locationService';

const createService = () => {
  const request = jest.fn().mockResolvedValue({});
  const showNotice = jest.fn();
  const location = createLocationService({
    realtime: {request},
    notices: {showNotice},
  });
  return {location, request, showNotice};
};

test.each([
  [' Gallery ', 'Gallery'],
  ['', null],
])('the draft %j is submitted once, as %j', async (draft, locationLabel) => {
  const {location, request} = createService();

  location.setDraft(draft);
  await location.submitDraft();
  await location.submitDraft();

  expect(request.mock.calls).toEqual([
    [ClientEvent.PRESENCE_SET, {locationLabel}],
  ]);
});

test('a failed submission is reported, and keeps the draft until sign-out', async () => {
  const {location, request, showNotice} = createService();
  request.mockRejectedValue(new Error('Server not reachable'));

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
