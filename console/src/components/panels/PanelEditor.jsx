import {LIMITS} from '@cuedial/protocol';
import {Box, Button, Divider, Stack, Text} from '@mantine/core';
import {mdiViewGridPlusOutline} from '@mdi/js';
import {useState} from 'react';
import {createKey} from '../../domain/keys';
import {upsertKey} from '../../domain/panelDraft';
import {describePanelOwner, LAYOUTS} from '../../domain/vocabulary';
import {useDialog} from '../../hooks/useDialog';
import {usePanelDraft} from '../../hooks/usePanelDraft';
import AddButton from '../common/AddButton';
import ChoiceField from '../common/ChoiceField';
import Section from '../common/Section';
import StateMessage from '../common/StateMessage';
import CopyPanelDialog from './CopyPanelDialog';
import KeyDialog from './KeyDialog';
import KeyList from './KeyList';
import PanelSaveBar from './PanelSaveBar';

const PanelEditor = ({owner, savedPanel}) => {
  const editor = usePanelDraft(savedPanel);
  const {layout, keys} = editor.draft;
  const [editedKey, setEditedKey] = useState(null);
  const [dialog, openDialog] = useDialog();
  const isTalent = owner.role === 'talent';
  const isFull = keys.length >= LIMITS.maxKeysPerPanel;

  const actions = (
    <>
      <Button
        variant="default"
        disabled={editor.isDirty || keys.length === 0}
        title={editor.isDirty ? 'Save the panel before you copy it' : undefined}
        onClick={() => openDialog(CopyPanelDialog, {owner})}>
        Copy to users
      </Button>
      <AddButton
        disabled={isFull}
        onClick={() =>
          setEditedKey(createKey(isTalent ? 'program' : 'channel'))
        }>
        Add key
      </AddButton>
    </>
  );

  return (
    <Stack>
      {/* An edit made during a save would be replaced by the saved panel. */}
      <div inert={editor.isSaving}>
        <Section
          title={owner.displayName}
          description={describePanelOwner(owner.role, keys.length)}
          actions={actions}>
          {keys.length === 0 ? (
            <StateMessage
              icon={mdiViewGridPlusOutline}
              title="No keys yet"
              description={
                isTalent
                  ? 'Add a program key for their IFB. Then give the director a direct key to them.'
                  : 'Add a key, or open a finished panel and copy it to this user.'
              }
            />
          ) : (
            <KeyList
              keys={keys}
              onEdit={setEditedKey}
              onChange={nextKeys => editor.updateDraft({keys: nextKeys})}
            />
          )}
          {isFull && (
            <Text size="sm" c="dimmed" px="md" pb="md">
              A panel holds at most {LIMITS.maxKeysPerPanel} keys. Remove one to
              add another.
            </Text>
          )}
          <Divider color="dark.5" />
          <Box p="md" maw={420}>
            <ChoiceField
              label="Initial layout"
              definitions={LAYOUTS}
              value={layout}
              onChange={value => editor.updateDraft({layout: value})}
            />
          </Box>
        </Section>
      </div>
      {editor.isDirty && (
        <PanelSaveBar editor={editor} savedPanel={savedPanel} />
      )}
      {editedKey && (
        <KeyDialog
          owner={owner}
          initialKey={editedKey}
          onApply={key => editor.updateDraft({keys: upsertKey(keys, key)})}
          onClose={() => setEditedKey(null)}
        />
      )}
      {dialog}
    </Stack>
  );
};

export default PanelEditor;
