const { getDefaultConfig, mergeConfig } = require('@react-native/metro-config');
const { withSentryConfig } = require('@sentry/react-native/metro');

// A debug build reaches `npm run dev` by default. Babel's workers inherit the variable.
process.env.PAPERWICK_API_URL ||= `http://127.0.0.1:${process.env.PORT || 4000}`;
const { PAPERWICK_API_URL, PAPERWICK_SENTRY_DSN = '' } = process.env;

const config = mergeConfig(getDefaultConfig(__dirname), {
  // Metro's cache key does not cover the variables that Babel inlines.
  cacheVersion: `${PAPERWICK_API_URL} ${PAPERWICK_SENTRY_DSN}`,
  transformer: {
    async getTransformOptions(_entryPoints, { dev }) {
      if (!dev && !PAPERWICK_API_URL.startsWith('https://')) {
        throw new Error(
          `A release build needs an https:// PAPERWICK_API_URL, received "${PAPERWICK_API_URL}"`,
        );
      }
      return { transform: { experimentalImportSupport: false, inlineRequires: true } };
    },
  },
});

module.exports = withSentryConfig(config, { includeWebReplay: false, includeWebFeedback: false });
