import path from 'node:path';
import { compileFunction } from 'node:vm';

import { transformFileSync } from '@babel/core';

type CreateContext = (directory: string, isRecursive?: boolean, pattern?: RegExp) => unknown;

const PROJECT_ROOT = path.resolve(__dirname, '../..');

/** Evaluates a project file with Metro's `require.context`, which Jest lacks. The file may have no relative imports. */
export function loadMetroModule(projectPath: string, createContext: CreateContext): unknown {
  const filename = path.join(PROJECT_ROOT, projectPath);
  const code = transformFileSync(filename, { caller: { name: 'metro' } })?.code;
  if (!code) throw new Error(`Babel produced no code for ${projectPath}`);

  const requireWithContext = Object.assign((request: string) => module.require(request), {
    context: ((directory, ...options) =>
      createContext(path.resolve(path.dirname(filename), directory), ...options)) satisfies CreateContext,
  });
  const moduleExports = {};
  compileFunction(code, ['require', 'exports'], { filename })(requireWithContext, moduleExports);
  return moduleExports;
}
