import {startDeviceService} from '../../../testing/deviceServiceHarness';
import {createConnectionBreadcrumbService} from './connectionBreadcrumbService';

test('records each session state once', async () => {
  const {platform, setOnline} = await startDeviceService(
    createConnectionBreadcrumbService,
  );
  [false, false, true].forEach(setOnline);
  expect(platform.crashReporter.addConnectionBreadcrumb.mock.calls).toEqual([
    ['online'],
    ['reconnecting'],
    ['online'],
  ]);
});
