import { signInWithApple, startAppleSignIn } from '@runback/core/api/account';
import { useMutation, type UseMutationResult } from '@tanstack/react-query';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { useRuntime } from '../../contexts/RuntimeContext';
import { usePublicApi } from '../../hooks/usePublicApi';
import { useServerConfig } from '../../hooks/useServerConfig';
import { showErrorToast } from '../../services/toasts';
import { colors, radii, spacing } from '../../theme';
import { Icon, Row, Text, Touchable } from '../ui';

function useAppleSignIn(): UseMutationResult<void, Error, void> {
  const { services, sessionManager } = useRuntime();
  const callApi = usePublicApi();
  return useMutation<void>({
    async mutationFn() {
      const { nonce, ...request } = await callApi(startAppleSignIn, {});
      const credential = await services.appleAuth.requestCredential(request);
      if (!credential) return;
      const { token, user } = await callApi(signInWithApple, { body: { ...credential, nonce } });
      await sessionManager.startSession({ token, userId: user.id });
    },
    onError: showErrorToast,
  });
}

/** Not a `Button` variant, because Apple's guidelines prescribe a white button on a dark background. */
export function AppleSignInButton(): ReactNode {
  const { t } = useTranslation();
  const configQuery = useServerConfig();
  const { mutate, isPending } = useAppleSignIn();
  if (!configQuery.data?.hasAppleSignIn) return null;

  return (
    <Touchable onPress={mutate} disabled={isPending} aria-busy={isPending}>
      <Row gap="sm" justify="center" style={styles.surface}>
        <Icon name="logo-apple" color={colors.page} />
        <Text variant="heading" color={colors.page} align="center">
          {t('appleSignIn.continue')}
        </Text>
      </Row>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  surface: {
    minHeight: 56,
    borderRadius: radii.lg,
    paddingHorizontal: spacing.lg,
    backgroundColor: colors.text,
  },
});
