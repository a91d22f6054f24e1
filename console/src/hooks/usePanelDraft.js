import {ErrorCode} from '@cuedial/protocol';
import {useMutation, useQueryClient} from '@tanstack/react-query';
import {useState} from 'react';
import {
  createPanelUpdate,
  hasSameContent,
  mergePanels,
} from '../domain/panelDraft';
import {updatePanel} from '../services/api/panelRequests';
import {showSuccess} from '../services/notices';
import {createPanelQuery} from '../services/queries';
import {useUnsavedChanges} from './useUnsavedChanges';

/**
 * Holds the unsaved edits of `savedPanel`, and follows `savedPanel` while there are none.
 * A conflict is detected by content, because renaming a target also raises the version.
 */
export const usePanelDraft = savedPanel => {
  const queryClient = useQueryClient();
  const {queryKey} = createPanelQuery(savedPanel.userId);
  const [edit, setEdit] = useState(null);
  const isDirty = edit !== null && !hasSameContent(edit.draft, edit.base);
  const {base, draft} = isDirty ? edit : {base: savedPanel, draft: savedPanel};
  useUnsavedChanges(isDirty);

  const saveMutation = useMutation({
    mutationFn: () =>
      updatePanel(savedPanel.userId, createPanelUpdate(draft, savedPanel)),
    onSuccess: panel => {
      queryClient.setQueryData(queryKey, cachedPanel =>
        cachedPanel?.version > panel.version ? cachedPanel : panel,
      );
      setEdit(null);
      showSuccess('Panel saved');
    },
    onError: error =>
      error.code === ErrorCode.PANEL_CONFLICT &&
      queryClient.invalidateQueries(),
  });

  const replaceEdit = nextEdit => {
    saveMutation.reset();
    setEdit(nextEdit);
  };

  return {
    base,
    draft,
    isDirty,
    // During a save, `savedPanel` receives this editor's own changes before the edit is cleared.
    hasConflict: !saveMutation.isPending && !hasSameContent(base, savedPanel),
    isSaving: saveMutation.isPending,
    saveError: saveMutation.error,
    saveDraft: () => saveMutation.mutate(),
    updateDraft: changes => replaceEdit({base, draft: {...draft, ...changes}}),
    discardDraft: () => replaceEdit(null),
    mergeDraft: () =>
      replaceEdit({
        base: savedPanel,
        draft: mergePanels({base, local: draft, remote: savedPanel}),
      }),
  };
};
