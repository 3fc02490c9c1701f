import { useRef, useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, type TextInput } from 'react-native';

import { UncontrolledInput } from '../../components/form/UncontrolledInput';
import { Icon } from '../../components/Icon';
import { IconButton } from '../../components/IconButton';
import { Row } from '../../components/Row';
import { colors, radius, sizes, spacing } from '../../theme';

type Props = { onChange: (text: string) => void };

export function SearchBox({ onChange }: Props): ReactNode {
  const { t } = useTranslation();
  const input = useRef<TextInput>(null);
  const [hasText, setHasText] = useState(false);

  const handleChange = (text: string): void => {
    setHasText(text !== '');
    onChange(text);
  };
  const clearInput = (): void => {
    input.current?.clear();
    input.current?.focus();
    handleChange('');
  };

  return (
    <Row gap={0} style={styles.box}>
      <Icon name="search-outline" color={colors.softInk} />
      <UncontrolledInput
        ref={input}
        role="searchbox"
        aria-label={t('search.label')}
        placeholder={t('search.placeholder')}
        enterKeyHint="search"
        autoCapitalize="none"
        autoComplete="off"
        spellCheck={false}
        onChangeText={handleChange}
      />
      {hasText && (
        <IconButton
          icon="close-circle"
          label={t('search.clear')}
          color={colors.softInk}
          onPress={clearInput}
        />
      )}
    </Row>
  );
}

const styles = StyleSheet.create({
  box: {
    minHeight: sizes.input,
    paddingLeft: spacing.md,
    borderRadius: radius.lg,
    backgroundColor: colors.card,
  },
});
