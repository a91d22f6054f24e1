import {serverSettingsSchema} from '@cuedial/protocol';
import {Button, Stack, TextInput} from '@mantine/core';
import {useDidUpdate} from '@mantine/hooks';
import {useMutation} from '@tanstack/react-query';
import {pickChangedFields} from '../../domain/changedFields';
import {useSchemaForm} from '../../hooks/useSchemaForm';
import {useUnsavedChanges} from '../../hooks/useUnsavedChanges';
import {updateSettings} from '../../services/api/settingsRequests';
import {showSuccess} from '../../services/notices';
import DuckDepthInput from '../common/DuckDepthInput';
import ErrorAlert from '../common/ErrorAlert';

const resetForm = (form, values) => {
  form.setInitialValues(values);
  form.reset();
};

const SettingsForm = ({settings}) => {
  const {mutateAsync: saveSettings} = useMutation({mutationFn: updateSettings});
  const form = useSchemaForm({
    schema: serverSettingsSchema,
    initialValues: settings,
    onSubmit: async values => {
      const changes = pickChangedFields(values, form.getInitialValues());
      resetForm(form, await saveSettings(changes));
      showSuccess('Settings saved');
    },
  });
  const isDirty = form.isDirty();
  useUnsavedChanges(isDirty);

  // Another administrator's change appears unless it would replace typed input.
  useDidUpdate(() => {
    if (!isDirty) {
      resetForm(form, settings);
    }
  }, [settings]);

  return (
    <Stack component="form" noValidate p="md" onSubmit={form.handleSubmit}>
      <TextInput
        label="Server name"
        description="Shown in the app at sign-in and above the panel."
        dir="auto"
        autoComplete="off"
        {...form.getInputProps('name')}
      />
      <DuckDepthInput
        description="How far program drops for talent while someone talks on their IFB. A talent's own value, set under Users, takes priority."
        {...form.getInputProps('duckDb')}
      />
      <ErrorAlert error={form.submitError} />
      <Button
        type="submit"
        ml="auto"
        disabled={!isDirty}
        loading={form.submitting}>
        Save settings
      </Button>
    </Stack>
  );
};

export default SettingsForm;
