import { registrationSchema } from '@klubbslag/functions/rules/profile';
import { useMutation } from '@tanstack/react-query';
import { FormikProvider } from 'formik';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { KeyboardAwareScrollView } from 'react-native-keyboard-controller';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { ErrorBanner } from '../../components/Banner';
import { Mark, Wordmark } from '../../components/Brand';
import { Button } from '../../components/Button';
import { useServerForm } from '../../components/form/useServerForm';
import { IdentityFields } from '../../components/profile/IdentityFields';
import { InfoRow } from '../../components/Rows';
import { SubmitButton } from '../../components/SubmitButton';
import { Hint, Text } from '../../components/Text';
import { useDevice } from '../../device';
import { registerUser, signInWithGoogle } from '../../services/auth';
import { layout } from '../../styles/layout';
import { useStyles } from './Style';
import { useResume } from './useResume';

const BENEFITS = {
  bid: 'gavel',
  watch: 'heart-outline',
  sell: 'camera-outline',
};

function Registration({ user, onDone }) {
  const { t } = useTranslation();
  const { form, button } = useServerForm({
    schema: registrationSchema,
    // The name is public, so only the first one is suggested.
    initialValues: {
      displayName: user.name?.split(' ')[0] ?? '',
      county: null,
    },
    submit: registerUser,
    onSuccess: () => onDone(user),
  });
  return (
    <FormikProvider value={form}>
      <Text role="heading" variant="display">
        {t('signIn.welcome')}
      </Text>
      <IdentityFields />
      <SubmitButton title={t('signIn.register')} {...button} />
    </FormikProvider>
  );
}

export default function SignIn() {
  const { t } = useTranslation();
  const styles = useStyles();
  const { bottom } = useSafeAreaInsets();
  const { requestGoogleIdToken } = useDevice();
  const resume = useResume();
  const {
    mutate,
    data: user,
    error,
    isPending,
  } = useMutation({ mutationFn: signInWithGoogle });
  const isNewcomer = result => result && !result.isRegistered;
  const start = () =>
    mutate(requestGoogleIdToken, {
      onSuccess: result => isNewcomer(result) || resume(result),
    });

  return (
    <KeyboardAwareScrollView
      bottomOffset={48}
      keyboardShouldPersistTaps="handled"
      style={layout.fill}
      contentContainerStyle={styles.page}
    >
      <View style={[layout.centered, styles.brand]}>
        <Mark size={80} />
        <Wordmark />
      </View>
      <View style={[styles.card, { paddingBottom: bottom + 24 }]}>
        {isNewcomer(user) ? (
          <Registration user={user} onDone={resume} />
        ) : (
          <>
            <Text role="heading" variant="display">
              {t('signIn.title')}
            </Text>
            {Object.entries(BENEFITS).map(([benefit, icon]) => (
              <InfoRow
                key={benefit}
                icon={icon}
                title={t(`signIn.benefits.${benefit}`)}
              />
            ))}
            <ErrorBanner error={error} />
            <Button
              icon="google"
              title={t('signIn.google')}
              busy={isPending}
              onPress={start}
            />
            <Hint style={layout.centeredText}>{t('signIn.firstTime')}</Hint>
          </>
        )}
      </View>
    </KeyboardAwareScrollView>
  );
}
