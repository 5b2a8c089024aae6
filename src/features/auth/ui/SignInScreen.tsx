import {ScrollView, View} from 'react-native';
import {useSafeAreaInsets} from 'react-native-safe-area-context';
import {Button} from '@/components/ui/Button';
import {Text} from '@/components/ui/Text';
import {Field} from '@/shared/form/Field';
import {FormCard} from '@/shared/form/FormCard';
import {KEYBOARDS} from '@/shared/form/keyboards';
import {PasswordField} from '@/shared/form/PasswordField';
import type {ScreenProps} from '@/shared/navigation/routes';
import {useSession} from '@/shared/session/session';
import {Logo} from '@/shared/ui/Logo';
import {Notice} from '@/shared/ui/Notice';
import {KeyboardAvoidingContainer} from '@/shared/ui/Screen';
import {useSignIn} from '../model/useAuthForms';

export function SignInScreen({navigation}: ScreenProps<'SignIn'>) {
  const signIn = useSignIn();
  const expired = useSession(session => session.expired);
  const {top, bottom} = useSafeAreaInsets();
  const openWithEmail = (screen: 'Register' | 'ResetPassword') => () =>
    navigation.navigate(screen, {email: signIn.form.getValues('email')});

  return (
    <KeyboardAvoidingContainer>
      <View className="bg-header" style={{height: top}} />
      <ScrollView
        keyboardShouldPersistTaps="handled"
        bounces={false}
        contentContainerStyle={{paddingBottom: bottom}}>
        <View className="items-center gap-1 bg-header px-6 pb-16 pt-8">
          <Logo size={84} />
          <Text role="heading" variant="display" tone="on-header">
            Holub
          </Text>
          <Text tone="on-header-muted" className="text-center">
            Send, follow and collect your post.
          </Text>
        </View>
        <View className="-mt-12 gap-3 p-4">
          <FormCard model={signIn} submitLabel="Sign in">
            {expired && (
              <Notice text="You were signed out. Please sign in again." />
            )}
            <Field
              name="email"
              label="E-mail"
              nextField="password"
              {...KEYBOARDS.email}
            />
            <PasswordField onSubmitEditing={signIn.submit} />
          </FormCard>
          <Button
            variant="link"
            label="Forgot password?"
            onPress={openWithEmail('ResetPassword')}
          />
          <Button
            variant="outline"
            label="Create account"
            onPress={openWithEmail('Register')}
          />
          <Button
            variant="link"
            label="Continue without account"
            onPress={() => navigation.navigate('VisitorPlaces')}
          />
        </View>
      </ScrollView>
    </KeyboardAvoidingContainer>
  );
}
