import { useState } from 'react';

import type { IconSource } from './Icon';
import { IconTile } from './IconTile';
import { type OptionChoice, OptionSheet } from './OptionSheet';
import { Row } from './Row';

/** A settings row that shows the chosen option and opens a sheet of the others. */
export function MenuRow<Value>({ icon, ...choice }: OptionChoice<Value> & { icon: IconSource }) {
  const [isOpen, setIsOpen] = useState(false);
  return (
    <>
      <Row
        title={choice.title}
        titleVariant="bodyStrong"
        subtitle={choice.options.find(({ value }) => value === choice.value)?.label}
        leading={<IconTile icon={icon} />}
        hasChevron
        onPress={() => setIsOpen(true)}
      />
      <OptionSheet {...choice} isVisible={isOpen} onClose={() => setIsOpen(false)} />
    </>
  );
}
