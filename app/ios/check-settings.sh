#!/bin/bash
# An Xcode build phase. It stops a release that lacks a setting, and any build
# whose Settings.xcconfig no longer says what app/.env does.
set -e
source "$REACT_NATIVE_PATH/scripts/xcode/with-environment.sh"

if [ "$CONFIGURATION" = Release ]; then flag=--release; fi
wanted=$("$NODE_BINARY" "$SRCROOT/../scripts/printSettings.js" ios $flag)

if [ "$wanted" != "$(cat "$SRCROOT/Settings.xcconfig")" ]; then
  echo "error: The settings have changed. Run 'bundle exec pod install' in app/ios." >&2
  exit 1
fi
