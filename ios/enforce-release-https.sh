#!/bin/sh
# Xcode build phase. In Release, requires an HTTPS API address and removes the
# cleartext exception that debug builds need for Metro and the local API.
set -eu

if [ "$CONFIGURATION" != Release ]; then
  exit 0
fi

API_URL=
. "$SRCROOT/../.env.production"

case "$API_URL" in
  https://?*) ;;
  *)
    echo "error: A release build needs an https:// API_URL in .env.production, got '$API_URL'" >&2
    exit 1
    ;;
esac

plutil -replace NSAppTransportSecurity.NSAllowsLocalNetworking -bool NO "$TARGET_BUILD_DIR/$INFOPLIST_PATH"
