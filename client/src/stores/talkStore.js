import {create} from 'zustand';
import {INITIAL_TALK_STATE} from '../domain/talkState';

/** The output of `reduceTalkState`. It is never saved. */
export const useTalkStore = create(() => INITIAL_TALK_STATE);
