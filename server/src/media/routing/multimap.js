const EMPTY_SET = new Set();

/** A map from a key to a set of values in insertion order. Empty sets are removed. */
export const createMultimap = () => {
  const valuesByKey = new Map();

  return {
    addValue(key, value) {
      valuesByKey.set(key, (valuesByKey.get(key) ?? new Set()).add(value));
    },

    deleteValue(key, value) {
      const values = valuesByKey.get(key);
      if (values?.delete(value) && values.size === 0) {
        valuesByKey.delete(key);
      }
    },

    /** Returns the stored set, which the caller must not modify. */
    getValues: key => valuesByKey.get(key) ?? EMPTY_SET,
  };
};
