import { Platform, Pressable, StyleSheet } from 'react-native';

// The keys that people expect of these roles, and to which react-native-web does not respond.
const KEY_OF_ROLE = { link: 'Enter', radio: ' ', checkbox: ' ', switch: ' ' };

/** Anything that can be tapped. Without a `label`, its text names it. */
export function Touchable({ label, role = 'button', disabled, style, onPress, ...props }) {
  function pressByKey(event) {
    if (disabled || event.key !== KEY_OF_ROLE[role]) return;
    event.preventDefault();
    if (!event.repeat) onPress(event);
  }

  return (
    <Pressable
      role={role}
      aria-label={label}
      disabled={disabled}
      onPress={onPress}
      onKeyDown={Platform.OS === 'web' ? pressByKey : undefined}
      style={({ pressed }) => [style, pressed && styles.pressed]}
      {...props}
    />
  );
}

const styles = StyleSheet.create({
  pressed: { opacity: 0.65 },
});
