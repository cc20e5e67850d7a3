import { Card } from './Card';
import { Icon, type IconSource } from './Icon';
import { RadioRow } from './RadioRow';
import { Sheet } from './Sheet';

export interface Option<Value> {
  value: Value;
  label: string;
  description?: string;
  icon?: IconSource;
}

export interface OptionChoice<Value> {
  title: string;
  options: readonly Option<Value>[];
  value: Value;
  onChange(value: Value): void;
}

interface OptionSheetProps<Value> extends OptionChoice<Value> {
  isVisible: boolean;
  onClose(): void;
}

/** A sheet of radio buttons that closes on a choice. */
export function OptionSheet<Value>({ title, options, value, onChange, isVisible, onClose }: OptionSheetProps<Value>) {
  return (
    <Sheet title={title} isVisible={isVisible} onClose={onClose}>
      <Card isFlush role="radiogroup" aria-label={title}>
        {options.map((option) => (
          <RadioRow
            key={String(option.value)}
            isChecked={option.value === value}
            title={option.label}

            subtitle={option.description}
            leading={option.icon && <Icon source={option.icon} color="textSecondary" />}

            onPress={() => {
              onChange(option.value);
              onClose();
            }}
          />
        ))}
      </Card>
    </Sheet>
  );
}
