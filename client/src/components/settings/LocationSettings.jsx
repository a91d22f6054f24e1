import {locationLabelSchema} from '@cuedial/protocol';
import {zodResolver} from '@hookform/resolvers/zod';
import {useEffect} from 'react';
import {useForm} from 'react-hook-form';
import {StyleSheet, View} from 'react-native';
import {z} from 'zod';
import {useServices} from '../../hooks/useServices';
import {usePresenceStore} from '../../stores/presenceStore';
import {useSessionStore} from '../../stores/sessionStore';
import {colors, spacing} from '../../theme';
import Button from '../common/Button';
import FormField from '../common/FormField';
import IconButton from '../common/IconButton';
import SettingsSection from './SettingsSection';

const formSchema = z.object({locationLabel: locationLabelSchema});

const LocationSettings = () => {
  const {location} = useServices();
  const userId = useSessionStore(state => state.user?.id);
  const savedLabel = usePresenceStore(
    state => state.usersById[userId]?.locationLabel ?? '',
  );
  const {control, formState, handleSubmit, resetField, setError, setValue} =
    useForm({
      resolver: zodResolver(formSchema),
      values: {locationLabel: savedLabel},
      resetOptions: {keepDirtyValues: true},
    });
  const isUnsaved = Boolean(formState.dirtyFields.locationLabel);

  // Every other setting applies without a button, so leaving the screen saves this one too.
  useEffect(() => {
    const draft = location.getDraft();
    if (draft !== null) {
      setValue('locationLabel', draft, {shouldDirty: true});
    }
    return () => {
      location.submitDraft();
    };
  }, [location, setValue]);

  const updateDraft = ({target: {value}}) =>
    location.setDraft(value.trim() === savedLabel ? null : value);

  const saveLabel = async locationLabel => {
    try {
      await location.saveLocationLabel(locationLabel);
      resetField('locationLabel', {defaultValue: locationLabel ?? ''});
    } catch ({message}) {
      setError('locationLabel', {message: `Not saved. ${message}`});
    }
  };
  const submitLabel = handleSubmit(({locationLabel}) =>
    saveLabel(locationLabel),
  );

  return (
    <SettingsSection title="Location">
      <View style={styles.form}>
        <FormField
          control={control}
          name="locationLabel"
          rules={{onChange: updateDraft}}
          label="Location"
          isLabelHidden
          placeholder="Where are you?"
          hint={
            isUnsaved ? 'Not saved yet.' : 'Everyone sees this in Presence.'
          }
          enterKeyHint="done"
          style={styles.field}
          accessory={
            savedLabel !== '' && (
              <IconButton
                icon="close-circle"
                label="Remove location"
                color={colors.secondaryText}
                onPress={() => saveLabel(null)}
              />
            )
          }
          onSubmitEditing={submitLabel}
        />
        <Button
          label="Save"
          accessibilityLabel="Save location"
          variant={isUnsaved ? 'primary' : 'secondary'}
          disabled={formState.isSubmitting}
          onPress={submitLabel}
        />
      </View>
    </SettingsSection>
  );
};

const styles = StyleSheet.create({
  form: {
    flexDirection: 'row',
    alignItems: 'flex-start',
    gap: spacing.sm,
    paddingVertical: spacing.xs,
  },
  field: {flex: 1},
});

export default LocationSettings;
