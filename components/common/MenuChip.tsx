import { useState } from 'react';

import { Chip } from './Chip';
import type { IconSource } from './Icon';
import { type OptionChoice, OptionSheet } from './OptionSheet';

interface MenuChipProps<Value> extends OptionChoice<Value> {
  icon?: IconSource;
  /** A filter chip shows `title` while `value` is null, and is marked as selected otherwise. */
  isFilter?: boolean;
}

/** A chip that shows the chosen option and opens a sheet of the others. */
export function MenuChip<Value>({ icon, isFilter, ...choice }: MenuChipProps<Value>) {
  const [isOpen, setIsOpen] = useState(false);
  const isUnsetFilter = isFilter && choice.value === null;
  const chosenLabel = isUnsetFilter ? undefined : choice.options.find(({ value }) => value === choice.value)?.label;
  return (
    <>
      <Chip
        label={chosenLabel ?? choice.title}
        aria-label={chosenLabel === undefined ? choice.title : `${choice.title}: ${chosenLabel}`}
        icon={icon}
        isSelected={isFilter && !isUnsetFilter}
        hasMenu={!isFilter}
        onPress={() => setIsOpen(true)}
      />
      <OptionSheet {...choice} isVisible={isOpen} onClose={() => setIsOpen(false)} />
    </>
  );
}
