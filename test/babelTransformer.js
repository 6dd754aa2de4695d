const babelJest = require('babel-jest').createTransformer();

// Babel's output does not depend on the Jest project, so the iOS and Android projects share their cache entries.
module.exports = {
  ...babelJest,
  getCacheKey: (source, filePath, options) =>
    babelJest.getCacheKey(source, filePath, { ...options, configString: '' }),
};
