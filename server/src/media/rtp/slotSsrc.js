/** Slot n of every peer has the SSRC `FIRST_SLOT_SSRC + n`. SRTP keys differ per connection. */
export const FIRST_SLOT_SSRC = 1000;
