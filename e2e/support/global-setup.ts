export { buildWebApp as default } from './web-build.ts';
