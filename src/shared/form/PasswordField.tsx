import Eye from 'lucide-react-native/icons/eye';
import EyeOff from 'lucide-react-native/icons/eye-off';
import {useState} from 'react';
import {IconButton} from '@/components/ui/IconButton';
import {Field, type FieldProps} from './Field';

export function PasswordField(props: Partial<FieldProps>) {
  const [visible, setVisible] = useState(false);
  return (
    <Field
      name="password"
      label="Password"
      autoCapitalize="none"
      autoComplete="current-password"
      secureTextEntry={!visible}
      accessory={
        <IconButton
          tone="muted"
          label={visible ? 'Hide password' : 'Show password'}
          icon={visible ? EyeOff : Eye}
          onPress={() => setVisible(!visible)}
        />
      }
      {...props}
    />
  );
}
