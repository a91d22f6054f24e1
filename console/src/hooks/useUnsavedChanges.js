import {useEffect} from 'react';
import {registerDirtyForm} from '../stores/unsavedChangesStore';

/** While `isDirty`, the console asks before navigating, signing out or closing the tab. */
export const useUnsavedChanges = isDirty =>
  useEffect(() => (isDirty ? registerDirtyForm() : undefined), [isDirty]);
