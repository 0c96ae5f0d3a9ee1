const { transformSync } = require('esbuild');

/** Jest transformer from ES modules to CommonJS. */
module.exports = {
  process: (source, sourcefile) =>
    transformSync(source, { format: 'cjs', sourcefile, sourcemap: true }),
};
