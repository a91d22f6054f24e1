/** Text lengths count Unicode code points. */
export const LIMITS = Object.freeze({
  maxKeysPerPanel: 64,
  maxTargetsPerGroupKey: 32,
  maxProgramFeedsHeard: 4,
  maxSocketMessageBytes: 64 * 1024,
  maxMessageLength: 1000,
  maxLocationLabelLength: 40,
  maxNameLength: 60,
  maxKeyLabelLength: 60,
  maxUsernameLength: 64,
  minPasswordLength: 8,
  maxPasswordLength: 256,
  minDuckDb: -60,
  maxDuckDb: 0,
  maxPageSize: 200,
});
