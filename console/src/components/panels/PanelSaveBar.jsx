import {Box, Button, Group} from '@mantine/core';
import {useDisclosure} from '@mantine/hooks';
import {describePanelChanges} from '../../domain/panelChanges';
import {isolateName} from '../../domain/text';
import BottomBar from '../common/BottomBar';
import DiscardChangesDialog from '../common/DiscardChangesDialog';
import ErrorAlert from '../common/ErrorAlert';
import ItemSummary from '../common/ItemSummary';
import PanelConflictAlert from './PanelConflictAlert';

/** Names the key that a `field` such as `keys.2.targetUserId` refers to. */
const describeSaveError = ({saveError, draft}) => {
  const key = draft.keys[saveError?.details.field?.split('.')[1]];
  return key
    ? {message: `${isolateName(key.label)}: ${saveError.message}`}
    : saveError;
};

/** @param {object} props.editor The result of `usePanelDraft`. */
const PanelSaveBar = ({editor, savedPanel}) => {
  const [isConfirming, confirmation] = useDisclosure(false);

  return (
    <BottomBar label="Unsaved changes">
      {editor.hasConflict ? (
        <PanelConflictAlert base={editor.base} savedPanel={savedPanel} />
      ) : (
        <ErrorAlert error={describeSaveError(editor)} />
      )}
      <Group gap={8} justify="flex-end">
        <Box flex="1 1 8rem" miw={0} pl={4}>
          <ItemSummary
            name="Not saved"
            detail={`You ${describePanelChanges(editor.base, editor.draft)}.`}
          />
        </Box>
        <Group gap={8}>
          <Button
            variant="default"
            disabled={editor.isSaving}
            onClick={confirmation.open}>
            Discard
          </Button>
          {editor.hasConflict ? (
            <Button onClick={editor.mergeDraft}>Keep both</Button>
          ) : (
            <Button loading={editor.isSaving} onClick={editor.saveDraft}>
              Save panel
            </Button>
          )}
        </Group>
      </Group>
      {isConfirming && (
        <DiscardChangesDialog
          onDiscard={editor.discardDraft}
          onClose={confirmation.close}
        />
      )}
    </BottomBar>
  );
};

export default PanelSaveBar;
