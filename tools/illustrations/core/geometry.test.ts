import { describe, expect, it } from 'vitest';
import { parsePoints } from './geometry';

describe('parsePoints', () => {
  it('accepts exponent notation', () => {
    expect(parsePoints('nape:6.1e-17,-2E+2! 1e3,.5')).toEqual([
      { point: [6.1e-17, -200], isCorner: true, landmark: 'nape' },
      { point: [1000, 0.5], isCorner: false, landmark: undefined },
    ]);
  });

  it('rejects an exponent without digits', () => {
    expect(() => parsePoints('1e,0')).toThrow('Invalid point "1e,0"');
  });
});
