import { useIsMutating } from '@tanstack/react-query';
import type { ReactElement } from 'react';
import { SaveButton, SimpleForm, type SimpleFormProps, Toolbar } from 'react-admin';
import { UPLOAD_MUTATION_KEY } from './MediaInput';

function SaveToolbar(): ReactElement {
  const isUploading = useIsMutating({ mutationKey: UPLOAD_MUTATION_KEY }) > 0;
  return (
    <Toolbar>
      <SaveButton disabled={isUploading} />
    </Toolbar>
  );
}

/** `SimpleForm` that warns about unsaved changes, has no Delete button, and waits for uploads. */
export function EditorForm(props: SimpleFormProps): ReactElement {
  return <SimpleForm toolbar={<SaveToolbar />} warnWhenUnsavedChanges noValidate {...props} />;
}
