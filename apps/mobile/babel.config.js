module.exports = {
  // React Compiler memoises only the functions marked 'use memo': those that a frame step renders.
  presets: [['babel-preset-expo', { 'react-compiler': { compilationMode: 'annotation' } }]],
};
