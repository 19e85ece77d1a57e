#!/bin/bash
# An Xcode build phase. Checks ../.env and writes what iOS needs from it into the built Info.plist.
set -euo pipefail

env_file="$SRCROOT/../.env"
info_plist="$TARGET_BUILD_DIR/$INFOPLIST_PATH"

read_setting() {
  [[ -f "$env_file" ]] || return 0
  sed -n "s/^$1 *= *//p" "$env_file" | tail -n 1 | tr -d "\"' \r"
}

fail_build() {
  echo "error: Cannot build a release: $1 See docs/phone.md." >&2
  exit 1
}

api_url=$(read_setting API_URL)
maps_api_key=$(read_setting GOOGLE_MAPS_IOS_API_KEY)
google_client_id=$(read_setting GOOGLE_IOS_CLIENT_ID)

if [[ "$CONFIGURATION" == Debug ]]; then
  plutil -replace NSAppTransportSecurity -json '{"NSAllowsLocalNetworking": true}' "$info_plist"
else
  [[ "$api_url" == https://* ]] || fail_build 'API_URL in .env is not an https address.'
  [[ -n "$maps_api_key" ]] || fail_build 'GOOGLE_MAPS_IOS_API_KEY is not set in .env.'
fi

# The Maps SDK crashes without a key, and shows a blank map with an invalid one.
plutil -replace GoogleMapsApiKey -string "${maps_api_key:-unset}" "$info_plist"

if [[ -n "$google_client_id" ]]; then
  # Google Sign-In returns to the app through the client ID in reverse domain order.
  url_scheme="com.googleusercontent.apps.${google_client_id%.apps.googleusercontent.com}"
  plutil -replace CFBundleURLTypes -json "[{\"CFBundleURLSchemes\": [\"$url_scheme\"]}]" "$info_plist"
fi
