import {channelCreateSchema, channelUpdateSchema} from '@cuedial/protocol';
import {TextInput} from '@mantine/core';
import {useMutation} from '@tanstack/react-query';
import {CHANNEL_KINDS} from '../../domain/vocabulary';
import {useSchemaForm} from '../../hooks/useSchemaForm';
import {createChannel, updateChannel} from '../../services/api/channelRequests';
import FormDialog from '../common/FormDialog';

/** Renames `channel`, or creates a channel of `kind` if it is undefined. */
const ChannelDialog = ({kind, channel, onClose}) => {
  const {noun, examples} = CHANNEL_KINDS[kind];
  const {mutateAsync: saveChannel} = useMutation({
    mutationFn: values =>
      channel ? updateChannel(channel.id, values) : createChannel(values),
    onSuccess: onClose,
  });
  const form = useSchemaForm({
    schema: channel ? channelUpdateSchema : channelCreateSchema,
    initialValues: channel ? {name: channel.name} : {name: '', kind},
    onSubmit: saveChannel,
  });

  return (
    <FormDialog
      title={`${channel ? 'Rename' : 'Add'} ${noun}`}
      submitLabel={channel ? 'Save' : `Add ${noun}`}
      form={form}
      onClose={onClose}>
      <TextInput
        label="Name"
        description={
          channel
            ? 'Keys keep their own labels.'
            : `Short names read best on a key, such as ${examples}.`
        }
        dir="auto"
        autoComplete="off"
        data-autofocus
        {...form.getInputProps('name')}
      />
    </FormDialog>
  );
};

export default ChannelDialog;
