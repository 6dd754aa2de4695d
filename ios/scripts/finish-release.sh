#!/bin/bash
set -e

[ "$CONFIGURATION" = Release ] || exit 0

# Loads .xcode.env.local, which holds SENTRY_AUTH_TOKEN.
source "$REACT_NATIVE_PATH/scripts/xcode/with-environment.sh" ""

# Only a debug build may use cleartext HTTP on the local network, for Metro and the dev server.
plutil -replace NSAppTransportSecurity.NSAllowsLocalNetworking -bool NO "$TARGET_BUILD_DIR/$INFOPLIST_PATH"

if [ -n "$SENTRY_AUTH_TOKEN" ]; then
  /bin/bash "$SRCROOT/../node_modules/@sentry/react-native/scripts/sentry-xcode-debug-files.sh"
fi
