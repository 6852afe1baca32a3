import type { AuthChallenge } from '@engine';
import KeyRound from 'lucide-react-native/icons/key-round';
import { useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { Button, Section, SheetHeading, TextField } from '@/ui';

interface ChallengeSheetProps {
  host: string;
  challenge: AuthChallenge;
  onClose: (answers?: string[]) => void;
}

/** Shows the prompts of a keyboard-interactive login (RFC 4256). */
export function ChallengeSheet({ host, challenge, onClose }: ChallengeSheetProps) {
  const [answers, setAnswers] = useState(challenge.prompts.map(() => ''));
  const serverText = [challenge.name, challenge.instructions].join('\n').trim();
  const lastIndex = challenge.prompts.length - 1;

  return (
    <>
      <SheetHeading
        icon={KeyRound}
        title="Finish logging in"
        message={serverText || `${host} asks for the following.`}
      />
      {challenge.prompts.map(({ text, isSecret }, index) => {
        const label = text.trim().replace(/:$/, '');
        return (
          <Section key={index} title={label}>
            <TextField
              label={label}
              placeholder=""
              isSecret={isSecret}
              autoFocus={index === 0}
              autoComplete={/password/i.test(label) ? 'current-password' : 'one-time-code'}
              returnKeyType={index === lastIndex ? 'go' : 'done'}
              value={answers[index]}
              onChangeText={(answer) =>
                setAnswers(answers.map((old, i) => (i === index ? answer : old)))
              }
              onSubmitEditing={index === lastIndex ? () => onClose(answers) : undefined}
            />
          </Section>
        );
      })}
      <View style={styles.buttons}>
        <Button label="Continue" onPress={() => onClose(answers)} />
        <Button label="Cancel" variant="plain" onPress={onClose} />
      </View>
    </>
  );
}

const styles = StyleSheet.create({ buttons: { gap: 8 } });
