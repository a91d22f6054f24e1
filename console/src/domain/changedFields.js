/** A PATCH of only these fields leaves another administrator's concurrent edits intact. */
export const pickChangedFields = (values, initialValues) =>
  Object.fromEntries(
    Object.entries(values).filter(
      ([field, value]) => value !== initialValues[field],
    ),
  );
