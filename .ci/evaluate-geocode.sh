#!/usr/bin/env bash
# Usage: .ci/evaluate-geocode.sh <shared_directory>
# Scores place naming on data/geocode in a scratch database on the local PostgreSQL server.
set -euo pipefail

readonly MIN_PERCENT=79
data_directory="$(realpath "${1:?Usage: $0 <shared_directory>}")/data/geocode"
cd "$(dirname "$0")/.."

database_name="location_journal_evaluation_$$"
server_log="$(mktemp)"
server_pid=''

clean_up() {
  if [[ -n "$server_pid" ]]; then
    kill "$server_pid" 2>/dev/null || true
    wait "$server_pid" || true
  fi
  dropdb --if-exists --force "$database_name"
  rm -f "$server_log"
}
trap clean_up EXIT

createdb --encoding=UTF8 --template=template0 "$database_name"
export DATABASE_URL="postgresql:///$database_name"
npm run --silent gazetteer:import -- "$data_directory"/osm/*.osm.pbf

HOST=127.0.0.1 PORT=0 RATE_LIMIT_PER_MINUTE=1000000 node --import=tsx server/main.ts >"$server_log" &
server_pid=$!
for _ in {1..120}; do
  server_url="$(grep --only-matching 'http://127.0.0.1:[0-9]*' "$server_log" || true)"
  [[ -n "$server_url" ]] && break
  sleep 0.5
done
if [[ -z "$server_url" ]]; then
  echo 'The server did not start within 60 s.' >&2
  exit 1
fi

npm run --silent eval:geocode -- --min-percent "$MIN_PERCENT" "$server_url" "$data_directory"/cases/*.csv
