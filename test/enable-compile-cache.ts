import path from 'node:path';

// Every test backend starts worker threads. They inherit this variable and load compiled code
// instead of stripping and compiling the same TypeScript again.
process.env.NODE_COMPILE_CACHE = path.resolve('node_modules/.cache/node-compile-cache');
