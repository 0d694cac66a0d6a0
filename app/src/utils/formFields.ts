/** Connects Formik state to `TextField`. */
import type { FormikProps } from 'formik';

type TextForm<Values> = Pick<FormikProps<Values>, 'values' | 'errors' | 'submitCount' | 'setFieldValue'>;

interface FieldProps {
  value: string;
  error: string | undefined;
  onChangeText: (text: string) => void;
}

/** The field's error is shown only after the first submit attempt. */
export function getFieldProps<Name extends string, Values extends Record<Name, string>>(
  form: TextForm<Values>,
  name: Name,
): FieldProps {
  return {
    value: form.values[name],
    error: form.submitCount > 0 ? (form.errors[name] as string | undefined) : undefined,
    onChangeText: (text) => void form.setFieldValue(name, text),
  };
}
