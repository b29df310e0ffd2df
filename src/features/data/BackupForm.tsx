import KeyRound from 'lucide-react-native/icons/key-round';
import { useState, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { findPasswordProblem, MIN_PASSWORD_LENGTH } from '../../core/backup/backupPassword';
import { Button } from '../../ui/Button';
import { ErrorState } from '../../ui/ErrorState';
import { FormScreen } from '../../ui/FormScreen';
import { Section } from '../../ui/Section';
import { SwitchRow } from '../../ui/SwitchRow';
import { useJournalSummaryQuery } from './dataQueries';
import { JournalSummaryCard } from './JournalSummaryCard';
import { PasswordField } from './PasswordField';

interface BackupFormProps {
  /** The password of the previous attempt, so that a retry does not ask for it again. */
  initialPassword: string | null;
  /** Why the previous attempt failed. */
  banner: ReactNode;
  onSubmit: (password: string | null) => void;
}

export function BackupForm({ initialPassword, banner, onSubmit }: BackupFormProps): ReactNode {
  const summaryQuery = useJournalSummaryQuery();
  const [hasPassword, setHasPassword] = useState(initialPassword !== null);
  const [password, setPassword] = useState(initialPassword ?? '');
  const [repeatedPassword, setRepeatedPassword] = useState(initialPassword ?? '');
  const [wasSubmitted, setWasSubmitted] = useState(false);
  const problem = hasPassword ? findPasswordProblem(password, repeatedPassword) : null;
  const shownProblem = wasSubmitted ? problem : null;

  function submitForm(): void {
    setWasSubmitted(true);
    if (problem === null) onSubmit(hasPassword ? password : null);
  }

  return (
    <FormScreen
      title="Export backup"
      description="One file with your whole journal. You choose where it goes."
      footer={<Button label="Create backup" onPress={submitForm} />}
    >
      {banner}
      <Section
        footnote={
          hasPassword
            ? 'Keep the password somewhere safe. Without it, nobody can open this backup, including you.'
            : 'Without a password, anyone who gets the file can read your journal.'
        }
      >
        <SwitchRow
          icon={KeyRound}
          title="Protect with a password"
          isOn={hasPassword}
          onChange={setHasPassword}
        />
        {hasPassword && (
          <View style={styles.fields}>
            <PasswordField
              label="Password"
              autoComplete="new-password"
              value={password}
              onChangeText={setPassword}
              error={
                shownProblem === 'too_short'
                  ? `Use at least ${MIN_PASSWORD_LENGTH} characters.`
                  : null
              }
            />
            <PasswordField
              label="Repeat password"
              autoComplete="new-password"
              returnKeyType="done"
              value={repeatedPassword}
              onChangeText={setRepeatedPassword}
              onSubmitEditing={submitForm}
              error={shownProblem === 'mismatch' ? 'The two passwords are different.' : null}
            />
          </View>
        )}
      </Section>
      {summaryQuery.data && <JournalSummaryCard title="Your journal" summary={summaryQuery.data} />}
      {summaryQuery.isError && (
        <ErrorState title="Your journal could not be counted" onRetry={summaryQuery.refetch} />
      )}
    </FormScreen>
  );
}

const styles = StyleSheet.create({ fields: { padding: 16, gap: 12 } });
