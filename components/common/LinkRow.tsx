import { type Href, useRouter } from 'expo-router';

import type { IconSource } from './Icon';
import { IconTile } from './IconTile';
import { Row, type RowProps } from './Row';

interface LinkRowProps extends Pick<RowProps, 'title' | 'subtitle' | 'badges'> {
  icon: IconSource;
  href: Href;
}

/** A menu row that opens another screen. */
export function LinkRow({ icon, href, ...rowProps }: LinkRowProps) {
  const router = useRouter();
  return (
    <Row
      {...rowProps}
      titleVariant="bodyStrong"
      leading={<IconTile icon={icon} />}
      hasChevron
      onPress={() => router.navigate(href)}
    />
  );
}
