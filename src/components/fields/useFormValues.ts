import { useState } from 'react';
import { shallow } from 'zustand/shallow';

export interface FormValues<Values> {
  values: Values;
  setValue: <Key extends keyof Values>(key: Key, value: Values[Key]) => void;
  /** True while any value differs, by reference, from its initial value. */
  isDirty: boolean;
  /** Starts again from `values`, as "Save and add another" does. */
  resetValues: (values: Values) => void;
}

export function useFormValues<Values extends object>(
  createInitialValues: () => Values,
): FormValues<Values> {
  const [initialValues, setInitialValues] = useState(createInitialValues);
  const [values, setValues] = useState(initialValues);
  return {
    values,
    setValue: (key, value) =>
      setValues(current => ({ ...current, [key]: value })),
    isDirty: !shallow(values, initialValues),
    resetValues: nextValues => {
      setInitialValues(nextValues);
      setValues(nextValues);
    },
  };
}
