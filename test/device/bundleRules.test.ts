import { findSizeViolations, findSourceViolations } from '@/scripts/bundleRules';

const PACKAGE_LOCK = { packages: { 'node_modules/axios': {}, 'node_modules/@scope/tool': { dev: true } } };

it("accepts production code and a library's own dev directory", () => {
  const sources = ['/index.tsx', '/services/device/system.ts', '/node_modules/axios/dev/index.js'];

  expect(findSourceViolations(sources, PACKAGE_LOCK)).toEqual([]);
});

it.each(['dev', 'test', 'e2e', 'tools'])('reports a module from %s/', (directory) => {
  expect(findSourceViolations(['/index.tsx', `/${directory}/fake.ts`], PACKAGE_LOCK)).toEqual([
    `${directory}/fake.ts is not production code`,
  ]);
});

it('reports a development dependency', () => {
  expect(findSourceViolations(['/index.tsx', '/node_modules/@scope/tool/index.js'], PACKAGE_LOCK)).toEqual([
    'node_modules/@scope/tool is a development dependency',
  ]);
});

it('reports a source map whose paths do not start at the project root', () => {
  expect(findSourceViolations(['/project/index.tsx'], PACKAGE_LOCK)).toHaveLength(1);
});

it('accepts sizes at the limits', () => {
  expect(findSizeViolations({ withoutRecordings: 50e6, withRecordings: 150e6 })).toEqual([]);
});

it.each([
  { withoutRecordings: 50e6 + 1, withRecordings: 60e6 },
  { withoutRecordings: 40e6, withRecordings: 150e6 + 1 },
])('reports the sizes %j', (sizes) => {
  expect(findSizeViolations(sizes)).toHaveLength(1);
});
