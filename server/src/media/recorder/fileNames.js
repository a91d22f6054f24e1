const FILE_NAME_PATTERN =
  /^(\d{4}-\d\d-\d\dT\d\d)-(\d\d)-(\d\d\.\d{3}Z)_([\da-f-]{36})\.ogg$/;

/** The name holds no text that a user typed, and enough to list a file whose row was never saved. */
export const formatFileName = ({channelId, startedAtMs}) =>
  `${new Date(startedAtMs).toISOString().replaceAll(':', '-')}_${channelId}.ogg`;

/** Returns `{channelId, startedAtMs}`, or null for a file that the recorder did not write. */
export function parseFileName(fileName) {
  const match = FILE_NAME_PATTERN.exec(fileName);
  const startedAtMs = Date.parse(match?.slice(1, 4).join(':'));
  return Number.isNaN(startedAtMs) ? null : {channelId: match[4], startedAtMs};
}
