import {runSupervisedChild} from '../supervisedChild.js';

// Packets come from clients, so they are decoded by the codec's sandboxed WebAssembly build.
// The package reads this variable when it is imported.
process.env.OPUS_FORCE_WASM = '1';

runSupervisedChild(async options => {
  const {createRecorder} = await import('./recorder.js');
  return createRecorder(options);
});
