#!/bin/sh
# The "Prepare release" build phase.
set -e

if [ "$CONFIGURATION" = "Debug" ]; then
  exit 0
fi

"$NODE_BINARY" "$SRCROOT/../scripts/checkReleaseSettings.js" ios

# Only debug builds need cleartext HTTP, for Metro and the dev server.
/usr/libexec/PlistBuddy -c 'Set :NSAppTransportSecurity:NSAllowsLocalNetworking false' \
  "$TARGET_BUILD_DIR/$INFOPLIST_PATH"
