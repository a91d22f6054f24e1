import {createAccountLifecycle} from './accountLifecycle';

const flushPromises = () => new Promise(resolve => setImmediate(resolve));

const createLoggingService = (name, log, onStart) => ({
  start: () => log.push(`start ${name}`) && onStart?.(),
  stop: () => log.push(`stop ${name}`),
});

test('a sign-out during a slow start stops what started and starts nothing else', async () => {
  const log = [];
  let finishStart;
  const services = [
    createLoggingService('first', log),
    createLoggingService(
      'slow',
      log,
      () => new Promise(resolve => (finishStart = resolve)),
    ),
    createLoggingService('last', log),
  ];
  const lifecycle = createAccountLifecycle({services, onError: jest.fn()});
  lifecycle.startServices({});
  await flushPromises();
  lifecycle.stopServices();
  finishStart();
  await flushPromises();
  expect(log).toEqual(['start first', 'start slow', 'stop first', 'stop slow']);
});

test('a service that fails to start is reported and the others still start', async () => {
  const log = [];
  const error = new Error('Adapter failed');
  const onError = jest.fn();
  const services = [
    createLoggingService('failing', log, () => Promise.reject(error)),
    createLoggingService('last', log),
  ];
  createAccountLifecycle({services, onError}).startServices({});
  await flushPromises();
  expect(log).toEqual(['start failing', 'start last']);
  expect(onError).toHaveBeenCalledWith(error);
});
