import { joinCode } from '@runback/core/api/people';
import { useFormik } from 'formik';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { getFieldProps } from '../../utils/formFields';
import { Button, Column, TextField } from '../ui';

/** Accepts a typed code or a pasted link. `onSubmit` receives the normalized code. */
export function JoinCodeForm({
  label,
  onSubmit,
}: {
  label: string;
  onSubmit: (code: string) => void;
}): ReactNode {
  const { t } = useTranslation();
  const form = useFormik({
    initialValues: { code: '' },
    validate: ({ code }) => (joinCode.safeParse(code).success ? {} : { code: t('invite.invalidCode') }),
    onSubmit: ({ code }) => onSubmit(joinCode.parse(code)),
  });
  return (
    <Column gap="sm">
      <TextField
        {...getFieldProps(form, 'code')}
        label={label}
        autoCapitalize="characters"
        autoCorrect={false}
        enterKeyHint="go"
        onSubmitEditing={() => form.handleSubmit()}
      />
      <Button variant="secondary" label={t('invite.useCode')} onPress={form.handleSubmit} />
    </Column>
  );
}
