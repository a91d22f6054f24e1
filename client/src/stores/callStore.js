import {create} from 'zustand';

/** `callsByKeyId` has an entry `{fromUserId}` for each key that is flashing. */
export const useCallStore = create(() => ({callsByKeyId: {}}));
