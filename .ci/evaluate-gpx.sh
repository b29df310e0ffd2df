#!/usr/bin/env bash
# Usage: .ci/evaluate-gpx.sh <shared_directory>
# Validates an exported GPX file against the schema, and checks that GPSBabel reads all of it.
set -euo pipefail

schema_path="$(realpath "${1:?Usage: $0 <shared_directory>}")/data/gpx/gpx-1.1.xsd"
cd "$(dirname "$0")/.."
output_directory=$(mktemp -d)
trap 'rm -rf "$output_directory"' EXIT
exported_path="$output_directory/exported.gpx"
converted_path="$output_directory/converted.gpx"

count_elements() {
  xmllint --xpath "count(//*[local-name()='$1'])" "$converted_path"
}

expected_counts=$(npm run --silent sample:gpx -- "$exported_path")
xmllint --nonet --noout --schema "$schema_path" "$exported_path"
gpsbabel -w -t -i gpx -f "$exported_path" -o gpx -F "$converted_path"
actual_counts=$(printf '{"waypoint_count":%d,"segment_count":%d,"point_count":%d}' \
  "$(count_elements wpt)" "$(count_elements trkseg)" "$(count_elements trkpt)")

if [[ "$actual_counts" != "$expected_counts" ]]; then
  echo "GPSBabel read $actual_counts, but the journal holds $expected_counts." >&2
  exit 1
fi
echo "$actual_counts"
