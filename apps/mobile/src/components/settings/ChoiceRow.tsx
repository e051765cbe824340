import { useState } from 'react';
import { View } from 'react-native';

import { Checkmark, Divider, type IconComponent, ListRow, Sheet, Text } from '../ui';
import { NavigationRow } from './SettingsRows';

interface ChoiceRowProps<Value> {
  icon: IconComponent;
  title: string;
  options: { value: Value; label: string; description?: string }[];
  value: Value;
  onChange: (value: Value) => void;
}

/** Shows the current option, and opens a sheet with all of them. */
export function ChoiceRow<Value extends string>({ icon, title, options, value, onChange }: ChoiceRowProps<Value>) {
  const [isOpen, setIsOpen] = useState(false);
  const selectedLabel = options.find((option) => option.value === value)?.label;

  function selectOption(newValue: Value): void {
    setIsOpen(false);
    onChange(newValue);
  }

  return (
    <>
      <NavigationRow icon={icon} title={title} value={selectedLabel} onPress={() => setIsOpen(true)} />
      {isOpen && (
        <Sheet label={title} onClose={() => setIsOpen(false)}>
          <Text role="heading" variant="heading">
            {title}
          </Text>
          <View role="radiogroup" aria-label={title}>
            {options.map((option, index) => (
              <View key={option.value}>
                {index > 0 && <Divider />}
                <ListRow
                  role="radio"
                  aria-checked={option.value === value}
                  title={option.label}
                  subtitle={option.description}
                  trailing={<Checkmark isChecked={option.value === value} />}
                  onPress={() => selectOption(option.value)}
                />
              </View>
            ))}
          </View>
        </Sheet>
      )}
    </>
  );
}
