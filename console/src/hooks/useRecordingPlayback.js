import {useCallback, useEffect, useRef, useState} from 'react';
import {createRecordingUrl} from '../services/api/recordingRequests';

/** Plays a recording through the audio element that receives `audioProps`. */
export const useRecordingPlayback = recordingId => {
  const audioRef = useRef(null);
  const [isPlaying, setIsPlaying] = useState(false);
  const [positionSeconds, setPositionSeconds] = useState(0);
  const [durationSeconds, setDurationSeconds] = useState(0);
  const [error, setError] = useState(null);

  /** Also resumes after an error, with a new URL because the previous one may have expired. */
  const loadAudio = useCallback(async () => {
    const audio = audioRef.current;
    const {currentTime} = audio;
    setError(null);
    try {
      const url = await createRecordingUrl(recordingId);
      // An element that was removed meanwhile would play with no controls.
      if (audio.isConnected) {
        audio.src = url;
        audio.currentTime = currentTime;
      }
    } catch (requestError) {
      setError(requestError);
    }
  }, [recordingId]);

  useEffect(() => {
    loadAudio();
  }, [loadAudio]);

  const handleMediaError = () => {
    setIsPlaying(false);
    setError(
      new Error(
        'Playback failed. Press Play to try again, or download the recording.',
      ),
    );
  };

  const togglePlayback = () => {
    const audio = audioRef.current;
    if (error) {
      loadAudio();
    } else if (audio.paused) {
      // A failure also fires the element's `error` event, which reports it.
      audio.play().catch(() => {});
    } else {
      audio.pause();
    }
  };

  const seekToPosition = seconds => {
    audioRef.current.currentTime = seconds;
    setPositionSeconds(audioRef.current.currentTime);
  };

  return {
    isPlaying,
    positionSeconds,
    durationSeconds,
    error,
    togglePlayback,
    seekToPosition,
    audioProps: {
      ref: audioRef,
      autoPlay: true,
      onPlay: () => setIsPlaying(true),
      onPause: () => setIsPlaying(false),
      onTimeUpdate: ({target}) => setPositionSeconds(target.currentTime),
      onDurationChange: ({target}) =>
        Number.isFinite(target.duration) && setDurationSeconds(target.duration),
      onError: handleMediaError,
    },
  };
};
