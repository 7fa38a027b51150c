import { Image } from 'expo-image';
import { Redirect, router } from 'expo-router';
import type { ReactElement } from 'react';
import { useFormState } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { KeyboardAvoidingView, ScrollView, View } from 'react-native';
import { z } from 'zod';

import logo from '@/assets/logo.png';
import { Button, Card, Copy, FormText, Loading, Notice } from '@/components/ui';
import type { Credentials } from '@/domain/protocol/wire';
import { problem } from '@/domain/rows';
import { email } from '@/domain/rows/values';
import { useHasNetwork } from '@/hooks/session/use-has-network';
import { ApiError, useSession } from '@/hooks/session/use-session';
import { useCheckedForm } from '@/hooks/ui/use-checked-form';

const credentials = z.object({ email, password: z.string().min(1, problem('required')) });

function SignInForm({ knownEmail }: { knownEmail?: string }): ReactElement {
  const { t } = useTranslation();
  const { signIn } = useSession();
  const hasNetwork = useHasNetwork();
  const form = useCheckedForm(credentials, { email: knownEmail ?? '', password: '' });
  const { errors, isSubmitting } = useFormState({ control: form.control });
  const failure = hasNetwork ? errors.root?.message : t('account.connect');

  async function send(typed: Credentials): Promise<void> {
    try {
      await signIn(typed);
    } catch (error) {
      const isOffline = error instanceof ApiError && error.kind === 'offline';
      form.setError('root', { message: isOffline ? t('account.connect') : (error as Error).message });
    }
  }
  const submit = (): Promise<void> => form.handleSubmit(send)();

  return (
    <Card className="gap-4">
      {failure ? <Notice text={failure} /> : null}
      <FormText
        control={form.control}
        name="email"
        label={t('account.email')}
        inputMode="email"
        autoComplete="email"
        autoCapitalize="none"
        autoCorrect={false}
        onSubmitEditing={() => form.setFocus('password')}
      />
      <FormText
        control={form.control}
        name="password"
        label={t('account.password')}
        secureTextEntry
        autoComplete="current-password"
        autoCapitalize="none"
        onSubmitEditing={submit}
      />
      <Button label={t('account.signIn')} busy={isSubmitting} onPress={submit} />
      {knownEmail ? (
        <Button kind="quiet" label={t('account.notNow')} onPress={() => router.dismissTo('/stores')} />
      ) : null}
    </Card>
  );
}

export function SignInScreen(): ReactElement {
  const { t } = useTranslation();
  const session = useSession();
  if (session.status === 'restoring') return <Loading />;
  const isRenewing = session.status === 'open' && session.needsSignIn;
  if (session.status !== 'signedOut' && !isRenewing) return <Redirect href="/stores" />;
  return (
    <KeyboardAvoidingView behavior="padding" style={{ flex: 1 }}>
      <ScrollView
        className="bg-page"
        keyboardShouldPersistTaps="handled"
        contentContainerStyle={{ flexGrow: 1, justifyContent: 'center', padding: 20 }}
      >
        <View className="w-full max-w-md gap-6 self-center">
          <View className="items-center gap-2">
            <Image source={logo} alt="" accessibilityLabel="" style={{ width: 84, height: 84 }} />
            <Copy role="heading" variant="display">
              {t('account.appName')}
            </Copy>
            <Copy ink="neutral" className="text-center">
              {t(isRenewing ? 'account.renew' : 'account.tagline')}
            </Copy>
          </View>
          <SignInForm knownEmail={isRenewing ? session.user.email : undefined} />
        </View>
      </ScrollView>
    </KeyboardAvoidingView>
  );
}
