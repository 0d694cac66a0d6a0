import type { StaticScreenProps } from '@react-navigation/native';
import { requestCode, signInCode, verifyCode } from '@runback/core/api/account';
import { useMutation } from '@tanstack/react-query';
import { useFormik } from 'formik';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { Button, Intro, Screen, ScrollBody, TextButton, TextField } from '../../components/ui';
import { useRuntime } from '../../contexts/RuntimeContext';
import { usePublicApi } from '../../hooks/usePublicApi';
import { showErrorToast, showToast } from '../../services/toasts';
import { spacing, typography } from '../../theme';
import { getErrorMessage } from '../../utils/errorMessage';
import { getFieldProps } from '../../utils/formFields';

/** Accepts a code that was pasted with spaces or dashes, or typed with full-width digits. */
function normalizeCode(text: string): string {
  return text.normalize('NFKC').replace(/\D/g, '');
}

export function VerifyCodeScreen({
  route,
}: StaticScreenProps<{ email: string; expiresInMinutes: number }>): ReactNode {
  const { email, expiresInMinutes } = route.params;
  const { t } = useTranslation();
  const { sessionManager } = useRuntime();
  const callApi = usePublicApi();

  const resendMutation = useMutation({
    mutationFn: () => callApi(requestCode, { body: { email } }),
    onSuccess: () => showToast(t('signIn.resent')),
    onError: showErrorToast,
  });

  const form = useFormik({
    initialValues: { code: '' },
    validate: ({ code }) =>
      signInCode.safeParse(normalizeCode(code)).success ? {} : { code: t('signIn.invalidCode') },
    async onSubmit({ code }, { setFieldError }) {
      try {
        const { token, user } = await callApi(verifyCode, { body: { email, code: normalizeCode(code) } });
        await sessionManager.startSession({ token, userId: user.id });
      } catch (error) {
        setFieldError('code', getErrorMessage(error));
      }
    },
  });

  return (
    <Screen
      footer={
        <Button
          size="large"
          label={t('signIn.submit')}
          isLoading={form.isSubmitting}
          onPress={form.handleSubmit}
        />
      }
    >
      <ScrollBody>
        <Intro
          title={t('signIn.checkMail')}
          message={t('signIn.codeSent', { email, minutes: expiresInMinutes })}
        />
        <TextField
          {...getFieldProps(form, 'code')}
          label={t('signIn.code')}
          inputMode="numeric"
          autoComplete="one-time-code"
          autoFocus
          onSubmitEditing={() => form.handleSubmit()}
          style={styles.code}
        />
        <TextButton
          label={t('signIn.resend')}
          isDisabled={resendMutation.isPending}
          onPress={resendMutation.mutate}
        />
      </ScrollBody>
    </Screen>
  );
}

const styles = StyleSheet.create({
  code: { fontSize: typography.title.fontSize, letterSpacing: spacing.sm },
});
