# Sourced by .ci/run, as root on Debian. Afterwards postgresql:///postgres accepts the current user.

missing_packages=()
for package in postgresql postgresql-postgis osm2pgsql; do
  if ! dpkg-query --show --showformat='${Status}' "$package" 2>/dev/null | grep -q 'ok installed'; then
    missing_packages+=("$package")
  fi
done
if ((${#missing_packages[@]} > 0)); then
  apt-get update -qq
  # The locale determines the encoding of the cluster that the installation creates.
  LC_ALL=C.UTF-8 DEBIAN_FRONTEND=noninteractive \
    apt-get install -y -qq --no-install-recommends "${missing_packages[@]}"
fi

pg_isready --quiet || service postgresql start
timeout 60 sh -c 'until pg_isready --quiet; do sleep 1; done'

# Debian authenticates socket connections by OS user name. CREATE EXTENSION postgis needs a superuser.
if ! psql --dbname=postgres --command='SELECT 1' >/dev/null 2>&1; then
  (cd / && su postgres --command "createuser --superuser $(id -un)")
fi
