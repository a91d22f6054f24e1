/** Returns the wording of the notification that shows while the app runs in the background. */
export function describeBackgroundStatus({
  serverName,
  connectionLabel,
  openKeyLabels,
  isInterrupted,
  isOutputMuted,
}) {
  if (openKeyLabels.length > 0) {
    return {
      title: 'LIVE',
      text: `Talking to ${openKeyLabels.join(', ')}`,
      isLive: true,
    };
  }
  let detail = 'Microphone closed';
  if (isInterrupted) {
    detail = 'Paused for a call or another app';
  } else if (isOutputMuted) {
    detail = 'Muted: headset disconnected';
  }
  return {
    title: connectionLabel,
    text: `${serverName} · ${detail}`,
    isLive: false,
  };
}
