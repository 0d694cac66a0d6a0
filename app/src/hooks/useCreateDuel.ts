import { StackActions, useNavigation } from '@react-navigation/native';
import { createDuel } from '@runback/core/api/duels';
import { useApiMutation } from './useApiMutation';
import { usePushPermission } from './usePushPermission';

/** Sends a challenge and replaces the current screen with the new duel. */
export function useCreateDuel(): ReturnType<typeof useApiMutation<typeof createDuel>> {
  const navigation = useNavigation();
  const { enablePush } = usePushPermission();
  return useApiMutation(createDuel, {
    onSuccess({ id }) {
      enablePush();
      navigation.dispatch(StackActions.replace('Duel', { id }));
    },
  });
}
