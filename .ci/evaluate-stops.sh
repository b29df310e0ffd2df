#!/usr/bin/env bash
# Scores stop detection on each sampling profile of the corpus, and fails below a minimum F1.
# Usage: .ci/evaluate-stops.sh <shared_directory>
set -euo pipefail

stops_directory="$(realpath "${1:?Usage: $0 <shared_directory>}")/data/stops"
output_directory="$(mktemp -d)"
trap 'rm -rf "$output_directory"' EXIT
cd "$(dirname "$0")/.."

evaluate_profile() {
  local profile="$1" min_f1="$2"
  local corpus_directory="$stops_directory/train/$profile"
  npm run --silent eval:stops -- "$corpus_directory" "$output_directory/$profile" >/dev/null
  node "$stops_directory/score-stops.mjs" "$corpus_directory" "$output_directory/$profile" |
    tail -n 1 |
    node -e '
      const [profile, minF1] = process.argv.slice(1);
      const { f1 } = JSON.parse(fs.readFileSync(0, "utf8"));
      console.log(`stops ${profile}: F1 ${f1}, minimum ${minF1}`);
      process.exitCode = f1 >= Number(minF1) ? 0 : 1;
    ' "$profile" "$min_f1"
}

evaluate_profile raw 0.84
evaluate_profile detailed 0.84
evaluate_profile lowpower 0.76
