import {LIMITS, countCharacters, messageInputSchema} from '@cuedial/protocol';
import {zodResolver} from '@hookform/resolvers/zod';
import {useEffect} from 'react';
import {useForm, useWatch} from 'react-hook-form';
import {StyleSheet, View} from 'react-native';
import {useFormFactor} from '../../hooks/useFormFactor';
import {useServices} from '../../hooks/useServices';
import {colors, radii, spacing} from '../../theme';
import {contentStyles} from '../common/contentStyles';
import FormField from '../common/FormField';
import IconButton from '../common/IconButton';
import Label from '../common/Label';

const formSchema = messageInputSchema.pick({body: true});
const MIN_COUNTER_LENGTH = LIMITS.maxMessageLength * 0.9;

const MessageComposer = ({thread}) => {
  const {chat} = useServices();
  const {isLandscape, isTablet} = useFormFactor();
  const {control, formState, handleSubmit, reset, setError} = useForm({
    resolver: zodResolver(formSchema),
    defaultValues: {body: chat.getDraft(thread)},
  });
  const draft = useWatch({control, name: 'body'});
  const characterCount = countCharacters(draft);

  useEffect(() => {
    chat.saveDraft(thread, draft);
  }, [chat, thread, draft]);

  const submitMessage = handleSubmit(async ({body}) => {
    try {
      await chat.sendMessage(thread, body);
    } catch {
      setError('body', {
        message: 'Not sent. This device could not save the message.',
      });
    }
  });

  // A reset inside the submit handler would leave the form validating on every keystroke.
  const {isSubmitting, isSubmitSuccessful} = formState;
  useEffect(() => {
    if (isSubmitSuccessful) {
      reset({body: ''});
    }
  }, [isSubmitSuccessful, reset]);

  return (
    <View style={[contentStyles.column, styles.composer]}>
      {characterCount >= MIN_COUNTER_LENGTH && (
        <Label
          variant="caption"
          color={
            characterCount > LIMITS.maxMessageLength
              ? colors.redText
              : colors.secondaryText
          }
          style={styles.counter}>
          {characterCount} / {LIMITS.maxMessageLength}
        </Label>
      )}
      <FormField
        control={control}
        name="body"
        label="Message"
        isLabelHidden
        placeholder="Message"
        multiline
        inputStyle={isLandscape && !isTablet ? styles.shortInput : styles.input}
        accessory={
          <IconButton
            icon="send"
            label="Send"
            disabled={isSubmitting}
            style={styles.sendButton}
            onPress={submitMessage}
          />
        }
      />
    </View>
  );
};

const styles = StyleSheet.create({
  composer: {gap: spacing.xs, paddingTop: spacing.md},
  counter: {textAlign: 'right'},
  input: {maxHeight: 124},
  shortInput: {maxHeight: 64},
  sendButton: {
    alignSelf: 'flex-end',
    margin: spacing.xs,
    borderRadius: radii.sm,
    backgroundColor: colors.primaryButton,
  },
});

export default MessageComposer;
