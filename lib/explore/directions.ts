import type { NamedPlace } from './types';

/** Returns the link that opens `destination` in the maps app of `platform`. iOS has no handler for `geo:` links. */
export function getDirectionsUrl({ lat, lng, name }: NamedPlace, platform: string): string {
  const position = `${lat},${lng}`;
  if (platform === 'ios') return `https://maps.apple.com/?daddr=${position}`;
  if (platform !== 'android') return `https://www.google.com/maps/dir/?api=1&destination=${position}`;
  // Parentheses delimit the label, so the name must contain none.
  return `geo:${position}?q=${position}(${encodeURIComponent(name.replace(/[()]/g, ''))})`;
}
