import {create} from 'zustand';

export const useUnsavedChangesStore = create(() => ({dirtyFormCount: 0}));

export const selectHasUnsavedChanges = state => state.dirtyFormCount > 0;

const addToDirtyFormCount = increment =>
  useUnsavedChangesStore.setState(state => ({
    dirtyFormCount: state.dirtyFormCount + increment,
  }));

/** Returns the function that unregisters the form. */
export const registerDirtyForm = () => {
  addToDirtyFormCount(1);
  return () => addToDirtyFormCount(-1);
};
