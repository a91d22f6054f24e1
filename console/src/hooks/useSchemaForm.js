import {schemaResolver, useForm} from '@mantine/form';
import {useState} from 'react';

/**
 * A Mantine form that validates with a protocol schema and passes the parsed values to `onSubmit`.
 * A rejection of `onSubmit` keeps the input, and appears at the field that it names or else as
 * `submitError`.
 */
export const useSchemaForm = ({schema, initialValues, onSubmit}) => {
  const [submitError, setSubmitError] = useState(null);
  const form = useForm({
    initialValues,
    validate: schemaResolver(schema, {sync: true}),
    transformValues: values => schema.parse(values),
  });

  const focusFirstError = errors => {
    const input = form.getInputNode(
      Object.keys(initialValues).find(field => field in errors),
    );
    input?.focus();
    input?.scrollIntoView({block: 'nearest'});
  };

  const submitValues = async values => {
    setSubmitError(null);
    try {
      await onSubmit(values);
    } catch (error) {
      const field = error.details?.field;
      if (field in values) {
        const errors = {[field]: error.message};
        form.setErrors(errors);
        focusFirstError(errors);
      } else {
        setSubmitError(error);
      }
    }
  };

  return {
    ...form,
    submitError,
    handleSubmit: form.onSubmit(submitValues, focusFirstError),
  };
};
