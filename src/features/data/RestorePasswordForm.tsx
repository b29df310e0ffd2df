import { useState, type ReactNode } from 'react';
import { Button } from '../../ui/Button';
import { FormScreen } from '../../ui/FormScreen';
import { PasswordField } from './PasswordField';

interface RestorePasswordFormProps {
  wasPasswordWrong: boolean;
  onSubmit: (password: string) => void;
  onCancel: () => void;
}

export function RestorePasswordForm(props: RestorePasswordFormProps): ReactNode {
  const { wasPasswordWrong, onSubmit, onCancel } = props;
  const [password, setPassword] = useState('');
  const isEmpty = password === '';

  return (
    <FormScreen
      title="Restore backup"
      description="This backup is protected. Enter the password that you chose when you made it."
      footer={
        <>
          <Button label="Open backup" isDisabled={isEmpty} onPress={() => onSubmit(password)} />
          <Button label="Cancel" variant="secondary" onPress={onCancel} />
        </>
      }
    >
      <PasswordField
        label="Password"
        autoFocus
        autoComplete="current-password"
        returnKeyType="go"
        value={password}
        onChangeText={setPassword}
        onSubmitEditing={isEmpty ? undefined : () => onSubmit(password)}
        error={wasPasswordWrong && isEmpty ? 'That password is wrong. Try again.' : null}
      />
    </FormScreen>
  );
}
