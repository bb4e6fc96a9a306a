/** jest-expo's Babel transform, with `import()` compiled to `require` for the lazy screens. */
exports.createTransformer = ({ babelJestPath, babelOptions }) => {
  const transformer = require(babelJestPath).createTransformer({
    ...babelOptions,
    // Metro sets this from the app's configuration.
    caller: { ...babelOptions.caller, supportsReactCompiler: true },
    plugins: [require.resolve('@babel/plugin-transform-dynamic-import')],
  });
  return {
    ...transformer,
    // The default key includes the whole Jest configuration, so any change to it would recompile
    // React Native. The Babel options and the source remain part of the key.
    getCacheKey: (source, filePath, options) =>
      transformer.getCacheKey(source, filePath, { ...options, configString: '' }),
  };
};
