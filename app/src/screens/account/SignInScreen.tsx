import { zodResolver } from '@hookform/resolvers/zod';
import {
  credentialsSchema,
  PASSWORD_LENGTH,
  registrationSchema,
  USERNAME_LENGTH,
  type Credentials,
} from '@stock-voice-alert/core/account';
import Eye from 'lucide-react-native/icons/eye';
import EyeOff from 'lucide-react-native/icons/eye-off';
import { useState } from 'react';
import { useController, useForm } from 'react-hook-form';
import { Banner, Button, IconButton, Screen, Segments, TextField } from '../../components/common';
import { Stack, Text } from '../../components/design';
import { useAskFirst } from '../../context';
import { failureWords } from '../../features/account/failureWords';
import { keyring } from '../../features/account/keyring';
import { authenticate, enter, strangerTo, type Entrance } from '../../features/account/session';
import { useStrings } from '../../i18n';
import type { RouteProps } from '../../navigation/routes';
import { useAppStore } from '../../store/hooks';

const ENTRANCES = ['signIn', 'signUp'] as const;

export function SignInScreen({ route, navigation }: RouteProps<'SignIn'>) {
  const t = useStrings('account');
  const store = useAppStore();
  const askFirst = useAskFirst();
  const [entrance, setEntrance] = useState<Entrance>(route.params?.entrance ?? 'signIn');
  const [revealed, setRevealed] = useState(false);
  const isNew = entrance === 'signUp';
  const { control, handleSubmit, setFocus, setError, clearErrors, formState } =
    useForm<Credentials>({
      resolver: zodResolver(isNew ? registrationSchema : credentialsSchema),
      defaultValues: { username: store.getState().account.owner?.username ?? '', password: '' },
    });
  const { errors, isSubmitting } = formState;
  const username = useController({ control, name: 'username' }).field;
  const password = useController({ control, name: 'password' }).field;
  const bound = ({ ref, value, onChange, onBlur }: typeof username | typeof password) =>
    ({
      ref,
      value,
      onBlur,
      onChangeText: onChange,
      autoCapitalize: 'none',
      autoCorrect: false,
    }) as const;

  const mayRemoveDataOf = (name: string) =>
    askFirst({
      title: t('strangerTitle', { name }),
      message: t('strangerMessage', { name }),
      confirmLabel: t('strangerConfirm'),
      destructive: true,
    });

  async function submit(credentials: Credentials) {
    try {
      const { grant, user } = await authenticate(entrance, credentials);
      const stranger = strangerTo(store.getState(), user);
      if (stranger && !(await mayRemoveDataOf(stranger.username)))
        return await keyring.retire(grant);
      await store.dispatch(enter(grant, user));
      // From Welcome, the stack has already changed to the tabs.
      if (navigation.isFocused()) navigation.goBack();
    } catch (error) {
      setError('root', { message: t(failureWords(error)) });
    }
  }
  const send = () => void (isSubmitting || handleSubmit(submit)());

  return (
    <Screen
      title={t(entrance)}
      leading="close"
      footer={
        <Button label={t(isNew ? 'createAccount' : 'signIn')} busy={isSubmitting} onPress={send} />
      }
    >
      <Stack gap="xs">
        <Text variant="title">{t(isNew ? 'signUpTitle' : 'signInTitle')}</Text>
        <Text tone="quiet">{t('benefits')}</Text>
      </Stack>
      <Segments
        label={t('signIn')}
        options={ENTRANCES.map((value) => ({ value, label: t(value) }))}
        value={entrance}
        onChange={(chosen) => {
          setEntrance(chosen);
          clearErrors();
        }}
      />
      {!!errors.root?.message && <Banner live title={errors.root.message} />}
      <TextField
        {...bound(username)}
        label={t('username')}
        error={errors.username && t('usernameRule', USERNAME_LENGTH)}
        autoComplete="username"
        enterKeyHint="next"
        submitBehavior="submit"
        onSubmitEditing={() => setFocus('password')}
      />
      <TextField
        {...bound(password)}
        label={t('password')}
        hint={isNew ? t('passwordHint', PASSWORD_LENGTH) : undefined}
        error={
          errors.password && t(password.value ? 'passwordRule' : 'passwordMissing', PASSWORD_LENGTH)
        }
        secureTextEntry={!revealed}
        autoComplete={isNew ? 'new-password' : 'current-password'}
        enterKeyHint="go"
        onSubmitEditing={send}
        control={
          <IconButton
            icon={revealed ? EyeOff : Eye}
            tone="quiet"
            label={t(revealed ? 'hidePassword' : 'showPassword')}
            onPress={() => setRevealed(!revealed)}
          />
        }
      />
    </Screen>
  );
}
