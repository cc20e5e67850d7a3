import { Card } from './Card';
import { CheckMark } from './CheckMark';
import { Icon, type IconSource } from './Icon';
import { Row } from './Row';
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
          <Row
            key={String(option.value)}
            role="radio"
            aria-checked={option.value === value}
            title={option.label}
            titleVariant="bodyStrong"
            subtitle={option.description}
            leading={option.icon && <Icon source={option.icon} color="textSecondary" />}
            trailing={<CheckMark isChecked={option.value === value} size={24} />}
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
