#!/usr/bin/env bash
# Imports every sample history and GPX file, and compares the journal with expected.json.
set -euo pipefail

shared_directory=$(realpath "${1:?Usage: evaluate-import.sh <shared_directory>}")
cd "$(dirname "$0")/.."

npx tsx bench/import/compareSamples.ts \
  "$shared_directory/data/history-import/samples" "$shared_directory/data/gpx/samples"
