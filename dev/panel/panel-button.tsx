import type { ReactNode } from 'react';
import { Pressable, Text } from 'react-native';
import { styles } from './styles';

/** A switch if `isOn` is given, and a plain button otherwise. */
export function PanelButton(
  { label, isOn, onPress }: { label: string; isOn?: boolean; onPress: (isOn: boolean) => void },
): ReactNode {
  return (
    <Pressable
      role={isOn === undefined ? 'button' : 'switch'}
      aria-checked={isOn}
      style={[styles.button, isOn && styles.activeButton]}
      onPress={() => onPress(!isOn)}
    >
      <Text style={[styles.text, isOn && styles.activeText]}>{label}</Text>
    </Pressable>
  );
}
