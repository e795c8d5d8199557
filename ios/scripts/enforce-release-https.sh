#!/bin/sh
# Xcode build phase. A release needs an HTTPS server and allows no cleartext traffic.
set -eu

if [ "$CONFIGURATION" = "Debug" ]; then
  exit 0
fi

case "${DERKENAR_API_URL:-}" in
  https://?*) ;;
  *)
    echo "error: DERKENAR_API_URL must start with https:// in a release build, got '${DERKENAR_API_URL:-}'. See docs/phone.md." >&2
    exit 1
    ;;
esac

plutil -replace NSAppTransportSecurity.NSAllowsLocalNetworking -bool NO "$TARGET_BUILD_DIR/$INFOPLIST_PATH"
