import { useEffect, useRef } from 'react';
import { Platform } from 'react-native';

import { useAdapters } from '@/hooks/useContainer';

import { Text, type TextProps } from './Text';

/** Text that a screen reader announces when it changes. iOS has no live regions, so there it is announced explicitly. */
export function LiveText({ children, ...textProps }: Omit<TextProps, 'children'> & { children: string }) {
  const { system } = useAdapters();
  const announcedText = useRef(children);
  useEffect(() => {
    if (Platform.OS === 'ios' && children !== announcedText.current) system.announceMessage(children);
    announcedText.current = children;
  }, [children, system]);

  return (
    <Text aria-live="polite" {...textProps}>
      {children}
    </Text>
  );
}
