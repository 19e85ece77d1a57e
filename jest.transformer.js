const { transformSync } = require('esbuild');

/** Converts a library's TypeScript, JSX and ES modules to CommonJS, many times faster than Babel. */
module.exports = {
  process: (source, filePath) =>
    transformSync(source, {
      loader: filePath.endsWith('.ts') ? 'ts' : 'tsx',
      format: 'cjs',
      jsx: 'automatic',
      // React Native's Babel preset assigns class fields, and drops those without an initialiser.
      tsconfigRaw: { compilerOptions: { useDefineForClassFields: false } },
    }),
};
