// Usage: node functions/build.mjs [ENTRY OUTFILE]
import {build} from 'esbuild';

const [entry = 'functions/src/index.ts', outfile = 'functions/lib/index.js'] =
  process.argv.slice(2);

await build({
  entryPoints: [entry],
  outfile,
  bundle: true,
  sourcemap: true,
  platform: 'node',
  target: 'node20',
  external: ['firebase-admin', 'firebase-functions'],
  // Firebase names each function after its key in `module.exports`.
  footer: {js: 'module.exports = module.exports.default;'},
});
