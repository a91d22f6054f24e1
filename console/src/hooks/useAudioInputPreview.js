import {useCallback, useEffect, useRef, useState} from 'react';
import {
  listAudioInputs,
  openAudioInput,
} from '../services/publishing/audioInput';

/** Opens an input for metering. A null `requestedDeviceId` selects the default input. */
export const useAudioInputPreview = requestedDeviceId => {
  const inputRef = useRef(null);
  const [attemptCount, setAttemptCount] = useState(0);
  const [devices, setDevices] = useState([]);
  const [result, setResult] = useState({});
  const reopenInput = useCallback(
    () => setAttemptCount(count => count + 1),
    [],
  );

  useEffect(() => {
    let isCurrent = true;
    const openPreview = async () => {
      const input = await openAudioInput(requestedDeviceId);
      if (!isCurrent) {
        input.close();
        return;
      }
      inputRef.current = input;
      setResult({openDeviceId: input.track.getSettings().deviceId});
      setDevices(await listAudioInputs());
    };

    openPreview().catch(error => isCurrent && setResult({error}));
    // `mediaDevices` is undefined over plain HTTP, which `openAudioInput` reports.
    navigator.mediaDevices?.addEventListener('devicechange', reopenInput);
    return () => {
      isCurrent = false;
      navigator.mediaDevices?.removeEventListener('devicechange', reopenInput);
      inputRef.current?.close();
      inputRef.current = null;
    };
  }, [requestedDeviceId, attemptCount, reopenInput]);

  return {
    ...result,
    devices,
    reopenInput,
    getPeakLevel: () => inputRef.current?.getPeakLevel() ?? 0,
  };
};
