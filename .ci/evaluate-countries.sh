#!/usr/bin/env bash
# Fails unless every country case resolves to its expected code.
set -euo pipefail

shared_directory=$(realpath "${1:?Usage: .ci/evaluate-countries.sh <shared_directory>}")
cd "$(dirname "$0")/.."
npm run --silent eval:countries -- "$shared_directory/data/geocode/country-cases.csv"
