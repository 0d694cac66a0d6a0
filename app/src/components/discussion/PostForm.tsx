/** The form for a review, a thread or a reply. A failed request leaves the text in the field. */
import { MAX_POST_LENGTH, postBody, type PostKind } from '@runback/core/api/posts';
import { useFormik } from 'formik';
import type { PropsWithChildren, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { useSaveAndExit } from '../../hooks/useSaveAndExit';
import { colors } from '../../theme';
import { getErrorMessage } from '../../utils/errorMessage';
import { countCharacters, removeUnstorableCharacters } from '../../utils/formatText';
import {
  Button,
  FieldError,
  Row,
  ScreenFooter,
  ScrollBody,
  Text,
  TextField,
  UnsavedChangesGuard,
} from '../ui';

interface PostFormProps<Result> extends PropsWithChildren {
  kind: PostKind;
  /** The body of the post that is being edited. */
  initialBody?: string;
  onSend: (body: string) => Promise<Result>;
  onSent: (result: Result) => void;
}

/** `children` is displayed above the field, and shows what the post is about. */
export function PostForm<Result>({
  kind,
  initialBody = '',
  onSend,
  onSent,
  children,
}: PostFormProps<Result>): ReactNode {
  const { t } = useTranslation();
  const sendMutation = useSaveAndExit(onSend, onSent);
  const form = useFormik({
    initialValues: { body: initialBody },
    validate({ body }) {
      if (postBody.safeParse(body).success) return {};
      const excessCount = countCharacters(body) - MAX_POST_LENGTH;
      return { body: excessCount > 0 ? t('postForm.tooLong', { count: excessCount }) : t('postForm.blank') };
    },
    onSubmit: ({ body }) => sendMutation.mutate(body),
  });
  const length = countCharacters(form.values.body);
  const isTooLong = length > MAX_POST_LENGTH;

  return (
    <>
      <ScrollBody>
        {children}
        <TextField
          label={t(`postForm.field.${kind}`)}
          placeholder={t(`postForm.placeholder.${kind}`)}
          value={form.values.body}
          error={(isTooLong || form.submitCount > 0) && form.errors.body}
          onChangeText={(text) => void form.setFieldValue('body', removeUnstorableCharacters(text))}
          multiline
          autoFocus
          style={styles.input}
        />
      </ScrollBody>
      <ScreenFooter>
        <FieldError message={sendMutation.isError && getErrorMessage(sendMutation.error)} />
        <Row gap="lg">
          <Text
            variant="caption"
            color={isTooLong ? colors.danger : undefined}
            isFigure
            style={styles.counter}
          >
            {t('postForm.counter', { length, limit: MAX_POST_LENGTH })}
          </Text>
          <Button
            fill
            label={t(form.initialValues.body ? 'postForm.save' : 'postForm.post')}
            requiresNetwork
            isDisabled={isTooLong}
            isLoading={sendMutation.isPending}
            onPress={form.handleSubmit}
          />
        </Row>
      </ScreenFooter>
      <UnsavedChangesGuard hasChanges={form.dirty && !sendMutation.isSuccess} />
    </>
  );
}

const styles = StyleSheet.create({
  input: { minHeight: 132 },
  counter: { minWidth: 96 },
});
