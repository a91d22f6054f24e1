import {create} from 'zustand';

/** Meter positions from 0 to 1. A key without an entry is silent. */
export const useLevelStore = create(() => ({levelByKeyId: {}}));
