#!/bin/bash
set -e

source "$REACT_NATIVE_PATH/scripts/xcode/with-environment.sh" ""

REACT_NATIVE_XCODE="$REACT_NATIVE_PATH/scripts/react-native-xcode.sh"

# Hermes stores function names, so minifying shrinks the bytecode.
if [ "$CONFIGURATION" = Release ]; then
  export EXTRA_PACKAGER_ARGS="--minify true"
fi

# Sentry's wrapper also uploads the source map, and fails the build without a token.
if [ -n "$SENTRY_AUTH_TOKEN" ]; then
  /bin/bash "$SRCROOT/../node_modules/@sentry/react-native/scripts/sentry-xcode.sh" "$REACT_NATIVE_XCODE"
else
  /bin/bash "$REACT_NATIVE_XCODE"
fi
