import type { ReactNode } from 'react';
import { View } from 'react-native';
import type { IconName } from '../utils/icons';
import { Dialog } from './Dialog';
import { ListRow } from './ListRow';

export interface Choice<Value> {
  title: string;
  text?: string;
  options: { value: Value; label: string; icon?: IconName }[];
  selected: Value;
  onChange: (value: Value) => void;
}

interface ChoiceDialogProps<Value> extends Choice<Value> {
  onClose: () => void;
}

export function ChoiceDialog<Value extends string>({
  options,
  selected,
  onChange,
  onClose,
  ...heading
}: ChoiceDialogProps<Value>): ReactNode {
  const choose = (value: Value): void => {
    onClose();
    if (value !== selected) onChange(value);
  };
  return (
    <Dialog {...heading} onCancel={onClose}>
      <View role="radiogroup">
        {options.map(({ value, ...option }) => (
          <ListRow
            key={value}
            {...option}
            role="radio"
            aria-checked={value === selected}
            tone={value === selected ? 'info' : undefined}
            endIcon={value === selected ? 'radio-button-checked' : 'radio-button-unchecked'}
            onPress={() => choose(value)}
          />
        ))}
      </View>
    </Dialog>
  );
}
