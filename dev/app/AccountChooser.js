import { createRef, useImperativeHandle, useState } from 'react';
import { Modal, StyleSheet, TextInput, View } from 'react-native';
import { Button } from '../../src/components/Button';
import { Card } from '../../src/components/Card';
import { LinkRow } from '../../src/components/Rows';
import { palettes } from '../../src/styles/colors';
import { accountFor, idTokenFor, TEST_ACCOUNTS } from '../accounts';

const styles = StyleSheet.create({
  backdrop: {
    flex: 1,
    justifyContent: 'center',
    padding: 16,
    backgroundColor: palettes.light.scrim,
  },
  input: {
    height: 48,
    paddingHorizontal: 12,
    borderWidth: 1,
    borderRadius: 12,
    fontSize: 16,
  },
});

const chooser = createRef();

export const chooseTestAccount = () => chooser.current.ask();

const accountNamed = name =>
  accountFor(
    name
      .trim()
      .toLowerCase()
      .replace(/[^a-z\d]+/g, '-'),
    name,
  );

/** Stands in for Google's own account chooser. */
export function AccountChooser() {
  const [question, setQuestion] = useState(null);
  useImperativeHandle(chooser, () => ({
    ask: () => new Promise(resolve => setQuestion({ resolve })),
  }));
  if (!question) return null;

  function answer(account) {
    setQuestion(null);
    question.resolve(account ? idTokenFor(account) : null);
  }

  return (
    <Modal
      transparent
      aria-label="Test accounts"
      onRequestClose={() => answer()}
    >
      <View style={styles.backdrop}>
        <Card title="Test accounts">
          <View>
            {TEST_ACCOUNTS.map(account => (
              <LinkRow
                key={account.uid}
                icon="account-circle"
                title={account.name}
                onPress={() => answer(account)}
              />
            ))}
          </View>
          <TextInput
            aria-label="Another account"
            placeholder="Or type a new name and press Enter"
            style={styles.input}
            onSubmitEditing={({ nativeEvent: { text } }) =>
              answer(text.trim() && accountNamed(text))
            }
          />
          <Button kind="plain" title="Cancel" onPress={() => answer()} />
        </Card>
      </View>
    </Modal>
  );
}
