/** The handle and country form. */
import { handle as handleSchema, updateMe } from '@runback/core/api/account';
import { COUNTRY_NAMES } from '@runback/core/countries';
import { useQueryClient } from '@tanstack/react-query';
import { getLocales } from 'expo-localization';
import { useFormik } from 'formik';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useAccount } from '../../contexts/AccountContext';
import { useCurrentUser } from '../../hooks/useCurrentUser';
import { getErrorMessage } from '../../utils/errorMessage';
import { getFieldProps } from '../../utils/formFields';
import { TextField } from '../ui';
import { CountryField } from './CountryField';

type ProfileForm = ReturnType<typeof useFormik<{ handle: string; country: string }>>;

function getDeviceCountry(): string {
  const regionCode = getLocales()[0].regionCode ?? '';
  return COUNTRY_NAMES.has(regionCode) ? regionCode : '';
}

export function useProfileForm(onSaved: () => void): ProfileForm {
  const { t } = useTranslation();
  const { callApi } = useAccount();
  const user = useCurrentUser();
  const queryClient = useQueryClient();

  return useFormik({
    initialValues: { handle: user.handle ?? '', country: user.country ?? getDeviceCountry() },
    validate: ({ handle, country }) => ({
      ...(!handleSchema.safeParse(handle).success && { handle: t('onboarding.handleRule') }),
      ...(country === '' && { country: t('onboarding.countryRequired') }),
    }),
    async onSubmit(body, { setFieldError }) {
      try {
        await callApi(updateMe, { body });
        void queryClient.invalidateQueries();
        onSaved();
      } catch (error) {
        setFieldError('handle', getErrorMessage(error));
      }
    },
  });
}

export function ProfileFields({ form, countryHint }: { form: ProfileForm; countryHint: string }): ReactNode {
  const { t } = useTranslation();
  const country = getFieldProps(form, 'country');
  return (
    <>
      <TextField
        {...getFieldProps(form, 'handle')}
        label={t('onboarding.handle')}
        hint={t('onboarding.handleRule')}
        autoCapitalize="none"
        autoCorrect={false}
        autoComplete="username"
      />
      <CountryField
        countryCode={country.value}
        error={country.error}
        hint={countryHint}
        onChange={country.onChangeText}
      />
    </>
  );
}
