const nodeRequire = process.getBuiltinModule('node:module').createRequire(__filename);

/**
 * Loads a package, or a TypeScript file of this folder, in plain Node. It gets Node's own globals, where the native
 * presets replace them, and may import ES modules.
 */
export function requireOutsideJest<T>(name: string): T {
  const unregister = name.endsWith('.ts') ? nodeRequire('tsx/cjs/api').register() : undefined;
  try {
    return nodeRequire(name);
  } finally {
    unregister?.();
  }
}
