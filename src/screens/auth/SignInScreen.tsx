import { endpoints } from '@anteroom/contract';
import Lock from 'lucide-react-native/icons/lock';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Button, LinkButton } from '../../components/buttons';
import { Notice } from '../../components/feedback';
import { TextField } from '../../components/inputs';
import { useSignInAction } from '../../hooks/accounts';
import { useEndpoint } from '../../hooks/api';
import { useSchemaForm } from '../../hooks/forms';
import { useIsWide } from '../../hooks/layout';
import { useDevice } from '../../hooks/services';
import type { ScreenProps } from '../../types/routes';
import { AuthPage } from './AuthPage';
import { DeviceChoices } from './DeviceChoices';
import { EmailField } from './EmailField';
import { KeepSignedInBox } from './KeepSignedInBox';

export function SignInScreen({ navigation }: ScreenProps<'SignIn'>) {
  const { t } = useTranslation();
  const isWide = useIsWide();
  const { traits } = useDevice();
  const options = useEndpoint('getSignInOptions', {}, { persist: false });
  const signIn = useSignInAction('signIn');
  const form = useSchemaForm({
    schema: endpoints.signIn.body,
    initialValues: {
      email: '',
      password: '',
      keep_signed_in: !traits.isShared,
    },
    onSubmit: body => signIn({ body }),
  });
  const email = form.values.email.trim();

  return (
    <AuthPage
      first
      title={t('auth.signIn.title')}
      message={t('auth.signIn.message')}
    >
      <EmailField
        {...form.field('email', t('auth.fields.email'), 'password')}
        autoFocus={isWide}
        hideLabel
      />
      <TextField
        {...form.field('password', t('auth.fields.password'))}
        hideLabel
        kind="password"
        icon={Lock}
        autoComplete="current-password"
        enterKeyHint="go"
      />
      <KeepSignedInBox form={form} />
      <Notice tone="danger" message={form.failure} />
      <Button
        label={t('auth.signIn.submit')}
        busy={form.isSubmitting}
        onPress={form.submit}
      />
      {options.data?.sign_up_open && (
        <Button
          variant="accent"
          label={t('auth.signUp.title')}
          onPress={() => navigation.navigate('CreateAccount')}
        />
      )}
      <View>
        <LinkButton
          label={t('auth.signIn.forgot')}
          onPress={() =>
            navigation.navigate('ForgotPassword', email ? { email } : undefined)
          }
        />
        <LinkButton
          label={t('auth.signIn.haveCode')}
          onPress={() => navigation.navigate('AcceptInvitation')}
        />
        <DeviceChoices />
      </View>
    </AuthPage>
  );
}
