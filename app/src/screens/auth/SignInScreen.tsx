import { type NavigationProp, useNavigation } from '@react-navigation/native';
import { requestCode } from '@runback/core/api/account';
import { validate as isValidEmail } from 'email-validator';
import { useFormik } from 'formik';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { AppleSignInButton } from '../../components/auth/AppleSignInButton';
import { Logo } from '../../components/auth/Logo';
import { LegalLinks } from '../../components/settings/LegalLinks';
import { Button, Column, Screen, ScrollBody, Text, TextField } from '../../components/ui';
import { usePublicApi } from '../../hooks/usePublicApi';
import type { AuthParamList } from '../../navigation/AuthNavigation';
import { colors } from '../../theme';
import { getErrorMessage } from '../../utils/errorMessage';
import { getFieldProps } from '../../utils/formFields';

export function SignInScreen(): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation<NavigationProp<AuthParamList>>();
  const callApi = usePublicApi();

  const form = useFormik({
    initialValues: { email: '' },
    validate: ({ email }) => (isValidEmail(email.trim()) ? {} : { email: t('signIn.invalidEmail') }),
    async onSubmit({ email }, { setFieldError }) {
      try {
        const { expiresInMinutes } = await callApi(requestCode, { body: { email } });
        navigation.navigate('VerifyCode', { email: email.trim(), expiresInMinutes });
      } catch (error) {
        setFieldError('email', getErrorMessage(error));
      }
    },
  });

  return (
    <Screen
      footer={
        <>
          <TextField
            {...getFieldProps(form, 'email')}
            label={t('signIn.email')}
            hint={t('signIn.emailHint')}
            inputMode="email"
            autoComplete="email"
            autoCapitalize="none"
            autoCorrect={false}
            enterKeyHint="send"
            onSubmitEditing={() => form.handleSubmit()}
          />
          <Button
            size="large"
            label={t('signIn.sendCode')}
            isLoading={form.isSubmitting}
            onPress={form.handleSubmit}
          />
          <AppleSignInButton />
        </>
      }
    >
      <ScrollBody>
        <Column fill gap="md" align="center" justify="center">
          <Logo size={96} />
          <Text variant="hero" role="heading">
            {t('common.appName')}
          </Text>
          <Text variant="heading" color={colors.textSecondary} align="center">
            {t('signIn.tagline')}
          </Text>
          <LegalLinks />
        </Column>
      </ScrollBody>
    </Screen>
  );
}
