import Square from 'lucide-react-native/icons/square';
import SquareCheck from 'lucide-react-native/icons/square-check';
import type { ReactNode, Ref } from 'react';
import { View } from 'react-native';
import { Icon } from './icon.tsx';
import { steady } from './steady.tsx';
import { Text } from './text.tsx';
import { FieldNote } from './text-field.tsx';
import { Touchable } from './touchable.tsx';

interface CheckboxProps {
  label: string;
  checked: boolean;
  error?: string;
  onChange(checked: boolean): void;
  ref?: Ref<View>;
}

export const Checkbox = steady(function Checkbox({ label, checked, error, onChange, ref }: CheckboxProps): ReactNode {
  return (
    <View>
      <Touchable
        ref={ref}
        role="checkbox"
        aria-checked={checked}
        style={{ flexDirection: 'row', alignItems: 'center', gap: 10 }}
        onPress={() => onChange(!checked)}
      >
        <Icon
          glyph={checked ? SquareCheck : Square}
          size={26}
          color={error ? 'danger' : checked ? 'accent' : 'outline'}
        />
        <Text>{label}</Text>
      </Touchable>
      {error && <FieldNote error text={error} />}
    </View>
  );
});
