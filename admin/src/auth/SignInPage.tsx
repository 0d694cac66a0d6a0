import { Alert, Button, Card, Stack, Typography } from '@mui/material';
import { email as emailSchema, requestCode, signInCode } from '@runback/core/api/account';
import { useMutation } from '@tanstack/react-query';
import { type ReactElement, useState } from 'react';
import { Form, TextInput, useLogin } from 'react-admin';
import type { FieldValues } from 'react-hook-form';
import { callApi } from '../api/client';
import { validateWith } from '../components/validateWith';

interface SubmitButtonProps {
  label: string;
  mutation: { error: Error | null; isPending: boolean };
}

function SubmitButton({ label, mutation: { error, isPending } }: SubmitButtonProps): ReactElement {
  return (
    <>
      {error && <Alert severity="error">{error.message}</Alert>}
      <Button type="submit" variant="contained" loading={isPending}>
        {label}
      </Button>
    </>
  );
}

function EmailForm({ onSent }: { onSent: (email: string) => void }): ReactElement {
  const sendCode = useMutation({
    mutationFn: (email: string) => callApi(requestCode, { body: { email } }),
    onSuccess: (_reply, email) => onSent(email),
  });

  return (
    <Form noValidate onSubmit={({ email }: FieldValues) => sendCode.mutate(String(email))}>
      <Stack spacing={2}>
        <Typography color="textSecondary">Editors sign in with a code that we send by e-mail.</Typography>
        <TextInput
          source="email"
          label="E-mail"
          type="email"
          autoComplete="email"
          autoFocus
          validate={validateWith(emailSchema)}
        />
        <SubmitButton label="Send code" mutation={sendCode} />
      </Stack>
    </Form>
  );
}

function CodeForm({ email, onBack }: { email: string; onBack: () => void }): ReactElement {
  const login = useLogin();
  const signIn = useMutation({ mutationFn: (code: string) => login({ email, code }) });

  return (
    <Form noValidate onSubmit={({ code }: FieldValues) => signIn.mutate(String(code))}>
      <Stack spacing={2}>
        <Typography color="textSecondary">Enter the 6-digit code that we sent to {email}.</Typography>
        <TextInput
          source="code"
          label="Code"
          autoComplete="one-time-code"
          autoFocus
          validate={validateWith(signInCode)}
        />
        <SubmitButton label="Sign in" mutation={signIn} />
        <Button onClick={onBack}>Ask for a new code</Button>
      </Stack>
    </Form>
  );
}

export function SignInPage(): ReactElement {
  const [email, setEmail] = useState<string>();

  return (
    <Stack
      component="main"
      sx={{
        minHeight: '100vh',
        alignItems: 'center',
        justifyContent: 'center',
        bgcolor: 'background.default',
      }}
    >
      <Card sx={{ width: 380, maxWidth: '100%', p: 3, boxSizing: 'border-box' }}>
        <Typography component="h1" variant="h5" sx={{ mb: 1, fontWeight: 700 }}>
          Runback console
        </Typography>
        {email ? (
          <CodeForm email={email} onBack={() => setEmail(undefined)} />
        ) : (
          <EmailForm onSent={setEmail} />
        )}
      </Card>
    </Stack>
  );
}
