import { SEARCH_LIMIT } from '@clothing-rental/rules/schemas/catalog';
import { useState } from 'react';
import { StyleSheet, TextInput } from 'react-native';
import { useColors } from '../../Context/AppearanceContext';
import { RADIUS, TOUCH_TARGET } from '../../theme/metrics';
import { TYPE } from '../../theme/type';
import { Row } from '../layout/Boxes';
import { Icon } from '../layout/Icon';
import { IconButton } from './IconButton';

export function SearchBox({ label, value, onChange, onClear = () => onChange(''), onSubmit }) {
  const colors = useColors();
  // The box shows the focus, in place of the field inside it.
  const [hasFocus, setHasFocus] = useState(false);
  return (
    <Row
      gap={0}
      style={[
        styles.box,
        { backgroundColor: colors.card, borderColor: colors.outline, outlineColor: colors.accent },
        hasFocus && styles.focused,
      ]}
    >
      <Icon name="magnify" />
      <TextInput
        aria-label={label}
        placeholder={label}
        placeholderTextColor={colors.secondary}
        value={value}
        onChangeText={onChange}
        onSubmitEditing={onSubmit}
        onFocus={() => setHasFocus(true)}
        onBlur={() => setHasFocus(false)}
        maxLength={SEARCH_LIMIT}
        autoCapitalize="none"
        autoCorrect={false}
        enterKeyHint="search"
        style={[styles.input, { color: colors.text }]}
      />
      {value !== '' && <IconButton icon="close" size={20} label="Clear search" onPress={onClear} />}
    </Row>
  );
}

const styles = StyleSheet.create({
  box: { paddingLeft: 12, borderWidth: 1, borderRadius: RADIUS.control },
  focused: { outlineWidth: 2, outlineStyle: 'solid', outlineOffset: -2 },
  input: {
    flex: 1,
    minWidth: 0,
    minHeight: TOUCH_TARGET,
    paddingHorizontal: 8,
    fontSize: TYPE.body.fontSize,
    outlineWidth: 0,
    outlineStyle: 'solid',
  },
});
