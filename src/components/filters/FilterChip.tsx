import type { LucideIcon } from 'lucide-react-native';
import { useState } from 'react';
import { Chip, type Choice } from '../choices';
import { ChoiceSheet } from '../inputs';

interface FilterChipProps<Value> {
  title: string;
  icon?: LucideIcon;
  choices: Choice<Value>[];
  value?: Value;
  onChoose: (value: Value) => void;
}

export function FilterChip<Value>({ icon, ...sheet }: FilterChipProps<Value>) {
  const [isOpen, setIsOpen] = useState(false);
  const { title, choices, value } = sheet;
  const label = choices.find(choice => choice.value === value)?.label ?? title;
  return (
    <>
      <Chip
        dropdown
        icon={icon}
        label={label}
        accessibilityLabel={label === title ? title : `${title}: ${label}`}
        selected={value !== undefined}
        onPress={() => setIsOpen(true)}
      />
      <ChoiceSheet
        {...sheet}
        visible={isOpen}
        onClose={() => setIsOpen(false)}
      />
    </>
  );
}
