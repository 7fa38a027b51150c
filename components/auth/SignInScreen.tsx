import { Image } from 'expo-image';
import { router } from 'expo-router';
import { useEffect, useEffectEvent, useState, type ReactElement } from 'react';
import { useFormState } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { ScrollView, View } from 'react-native';
import { z } from 'zod';

import logo from '@/assets/logo.png';
import { Button, Panel, Copy, FormText, KeyboardAvoider, Loading, Notice } from '@/components/ui';
import type { Credentials } from '@/domain/protocol/wire';
import { problem } from '@/domain/rows';
import { email } from '@/domain/rows/values';
import { useServerInReach } from '@/hooks/session/use-server-in-reach';
import { CallError, useSession } from '@/hooks/session/use-session';
import { useCheckedForm } from '@/hooks/ui/use-checked-form';
import { useGoBack } from '@/hooks/ui/use-go-back';

const credentials = z.object({ email, password: z.string().min(1, problem('required')) });

interface SignInFormProps {
  /** Set while a session that the server ended is being renewed. */
  knownEmail?: string;
  onLater: () => void;
}

function SignInForm({ knownEmail, onLater }: SignInFormProps): ReactElement {
  const { t } = useTranslation();
  const { signIn } = useSession();
  const isInReach = useServerInReach();
  const form = useCheckedForm(credentials, { email: knownEmail ?? '', password: '' });
  const { errors, isSubmitting } = useFormState({ control: form.control });
  const failure = errors.root?.message;
  const asksToConnect = !isInReach && !failure;

  async function send(typed: Credentials): Promise<void> {
    try {
      await signIn(typed);
    } catch (error) {
      const isOffline = error instanceof CallError && error.kind === 'offline';
      form.setError('root', { message: isOffline ? t('account.connect') : (error as Error).message });
    }
  }
  const submit = (): Promise<void> => form.handleSubmit(send)();

  return (
    <View className="gap-2">
      {/* One place for both texts, so the fields stay put when the connection changes. */}
      <Copy role="status" ink={asksToConnect ? 'alert' : 'neutral'} className="min-h-11 text-center">
        {t(asksToConnect ? 'account.connect' : knownEmail ? 'account.renew' : 'account.tagline')}
      </Copy>
      <Panel className="gap-4">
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
        {knownEmail ? <Button kind="quiet" label={t('account.notNow')} onPress={onLater} /> : null}
      </Panel>
    </View>
  );
}

export function SignInScreen(): ReactElement {
  const { t } = useTranslation();
  const session = useSession();
  const goBack = useGoBack('/stores');
  const userId = session.status === 'open' ? session.user.id : null;
  const [firstUserId] = useState(userId);
  const isRenewing = session.status === 'open' && session.needsSignIn;
  const asksForPassword = session.status === 'signedOut' || isRenewing;
  const isDone = !asksForPassword && session.status !== 'restoring';

  // A renewal returns to the screen that asked for it. Anyone else starts at their stores.
  const leave = useEffectEvent(() => (userId && userId === firstUserId ? goBack() : router.dismissTo('/stores')));
  useEffect(() => {
    if (isDone) leave();
  }, [isDone]);

  if (!asksForPassword) return <Loading />;
  return (
    <KeyboardAvoider>
      <ScrollView
        className="bg-page"
        keyboardShouldPersistTaps="handled"
        contentContainerStyle={{ flexGrow: 1, justifyContent: 'center', padding: 20 }}
      >
        <View className="w-full max-w-md gap-2 self-center">
          <Image source={logo} alt="" accessibilityLabel="" style={{ width: 84, height: 84, alignSelf: 'center' }} />
          <Copy role="heading" variant="display" className="text-center">
            {t('account.appName')}
          </Copy>
          <SignInForm knownEmail={isRenewing ? session.user.email : undefined} onLater={goBack} />
        </View>
      </ScrollView>
    </KeyboardAvoider>
  );
}
