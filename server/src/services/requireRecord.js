import {ErrorCode, ProtocolError} from '@cuedial/protocol';

/** Returns `record`, or throws `not_found` with `recordType` in the message if there is none. */
export function requireRecord(record, recordType) {
  if (!record) {
    throw new ProtocolError(
      ErrorCode.NOT_FOUND,
      `This ${recordType} does not exist. It may have been deleted.`,
    );
  }
  return record;
}
