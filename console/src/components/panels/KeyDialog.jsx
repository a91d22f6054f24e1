import {keyInputSchema} from '@cuedial/protocol';
import {Group, Switch, TextInput} from '@mantine/core';
import {filterTargets, getTypeDefaults, listTargetIds} from '../../domain/keys';
import {KEY_TYPES, TALK_MODES} from '../../domain/vocabulary';
import {useSchemaForm} from '../../hooks/useSchemaForm';
import {useTargetNames} from '../../hooks/useTargetNames';
import ChoiceField from '../common/ChoiceField';
import FormDialog from '../common/FormDialog';
import WarningAlert from '../common/WarningAlert';
import KeyTargetFields from './KeyTargetFields';

/** Edits one key of the draft; nothing is sent until the panel is saved. */
const KeyDialog = ({owner, initialKey, onApply, onClose}) => {
  const nameById = useTargetNames();
  const {id, ...initialValues} = filterTargets(initialKey, targetId =>
    nameById.has(targetId),
  );
  const isNew = initialKey.label === '';
  const form = useSchemaForm({
    schema: keyInputSchema,
    initialValues,
    onSubmit: values => {
      onApply({...values, id});
      onClose();
    },
  });
  const {values} = form;
  // Talent hear direct talk whatever their keys allow.
  const isTargetMuted =
    values.type === 'direct' && !values.canListen && owner.role !== 'talent';

  const suggestLabel = key =>
    key.type === 'group' ? '' : (nameById.get(listTargetIds(key)[0]) ?? '');

  // The label follows the target's name until the user types another.
  const changeTargets = changes => {
    const hasCustomLabel = !['', suggestLabel(values)].includes(values.label);
    form.setValues({
      ...changes,
      label: hasCustomLabel
        ? values.label
        : suggestLabel({...values, ...changes}),
    });
  };

  return (
    <FormDialog
      title={isNew ? 'Add key' : 'Edit key'}
      submitLabel={isNew ? 'Add key' : 'Apply'}
      form={form}
      warning={
        isTargetMuted && (
          <WarningAlert>
            Without Can listen, this key does not play that person’s direct talk
            or replies.
          </WarningAlert>
        )
      }
      onClose={onClose}>
      <ChoiceField
        label="Type"
        definitions={KEY_TYPES}
        value={values.type}
        onChange={type => changeTargets(getTypeDefaults(type))}
      />
      <KeyTargetFields
        key={values.type}
        owner={owner}
        values={values}
        errors={form.errors}
        onChange={changeTargets}
      />
      <TextInput
        label="Label"
        dir="auto"
        autoComplete="off"
        {...form.getInputProps('label')}
      />
      <Group gap="0 2rem">
        {values.type !== 'program' && (
          <Switch
            label="Can talk"
            {...form.getInputProps('canTalk', {type: 'checkbox'})}
          />
        )}
        <Switch
          label="Can listen"
          {...form.getInputProps('canListen', {type: 'checkbox'})}
        />
      </Group>
      {values.canTalk && (
        <ChoiceField
          label="Talk mode"
          definitions={TALK_MODES}
          {...form.getInputProps('talkMode')}
        />
      )}
    </FormDialog>
  );
};

export default KeyDialog;
