import { LIMITS } from '@klubbslag/functions/rules/limits';
import { cleanText } from '@klubbslag/functions/rules/typed';
import { useEffect, useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, TextInput, View } from 'react-native';
import { useDebouncedCallback } from 'use-debounce';
import { GUTTER } from '../../styles/layout';
import { useColors } from '../../styles/theme';
import { IconButton } from '../Button';
import { useInputStyles } from '../form/Field';
import { Icon } from '../Icon';

const PAUSE_MS = 300;

const styles = StyleSheet.create({
  box: { marginHorizontal: GUTTER, paddingRight: 2, gap: 8 },
});

export function SearchBox({ text, wantsFocus, onChange, onSubmit }) {
  const { t } = useTranslation();
  const inputStyles = useInputStyles();
  const colors = useColors();
  const input = useRef(null);
  const report = useDebouncedCallback(onChange, PAUSE_MS);
  const [typed, setTyped] = useState(text);
  const [lastText, setLastText] = useState(text);
  if (text !== lastText) {
    setLastText(text);
    // A link, a chip or a tile changed the search, and not the user's own typing.
    if (!report.isPending() && text !== cleanText(typed)) setTyped(text);
  }
  useEffect(() => {
    if (wantsFocus) input.current.focus();
  }, [wantsFocus]);

  function type(next) {
    setTyped(next);
    report(next);
  }
  function submit() {
    report.flush();
    onSubmit(cleanText(typed));
  }
  function clear() {
    type('');
    report.flush();
    input.current.focus();
  }

  return (
    <View style={[inputStyles.box, styles.box]}>
      <Icon name="magnify" />
      <TextInput
        ref={input}
        role="searchbox"
        aria-label={t('screens.Search')}
        placeholder={t('search.prompt')}
        placeholderTextColor={colors.secondary}
        enterKeyHint="search"
        autoCapitalize="none"
        autoCorrect={false}
        maxLength={LIMITS.searchText.max}
        style={inputStyles.input}
        value={typed}
        onChangeText={type}
        onSubmitEditing={submit}
      />
      {Boolean(typed) && (
        <IconButton
          icon="close-circle"
          tone="secondary"
          label={t('search.clearText')}
          onPress={clear}
        />
      )}
    </View>
  );
}
