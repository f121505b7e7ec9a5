#!/usr/bin/env bash
# Installs the package outside the checkout, from its tarball and from git, and uses it as a stranger would.
# The install from git takes the last commit, not the work tree.
set -euo pipefail

root=$(cd "$(dirname "$0")/.." && pwd)
work=$(mktemp -d)
server=
trap '[ -z "$server" ] || kill "$server"; rm -rf "$work"' EXIT

check_stack() {
  printf '%s\n' 'Mark,Length (in),Width (in),Height (in),Weight (lb),Qty' 'SKID-7,240,96,60,30000,2' >list.csv
  "$truckload" stack list.csv --xlsx plan.xlsx --bills bills.html | tee plan.txt
  grep -q '^list: 2 trucks' plan.txt
  grep -q SKID-7 bills.html
  test -s plan.xlsx
}

check_serve() {
  local url=
  "$truckload" serve --port 0 --host 127.0.0.1 >server.log &
  server=$!
  for _ in $(seq 60); do
    sleep 1
    url=$(sed -n 's/.* is running at //p' server.log)
    [ -z "$url" ] || break
  done
  : "${url:?truckload serve printed no address}"

  fetch() { curl --fail --silent --show-error --noproxy '*' --output reply "$url$1" "${@:2}"; }
  fetch /
  fetch "$(grep -o '/_expo/[^"]*\.js' reply | head -n 1)"
  # The font lies under a folder named node_modules, which npm might have left out.
  fetch "$(grep -o '/assets/[^"]*\.ttf' reply | head -n 1)"

  # These two calls use all three native libraries: SQLite, Argon2 and sharp.
  fetch /auth/signup --json '{"email":"admin@example.com","password":"lowboy-on-the-ramp","companyName":"Example"}'
  fetch /company/logo --form "logo=@$root/frontend/assets/favicon.png" \
    --oauth2-bearer "$(node -p 'JSON.parse(fs.readFileSync("reply")).token')"
  grep -q logoUrl reply

  kill "$server"
  wait "$server"
  server=
}

check_install() {
  echo "== Installing from $1"
  mkdir "$work/$1"
  cd "$work/$1"
  npm install --prefix . --no-audit --no-fund "$2"
  truckload=$PWD/node_modules/.bin/truckload
  check_stack
  check_serve
  echo "== Installed from $1, the package plans a list and serves the app"
}

unset DATABASE_URL DATA_DIR
(cd "$root" && npm pack --loglevel warn --pack-destination "$work")
check_install tarball "$work"/truckload-*.tgz
check_install git "git+file://$root#$(git -C "$root" rev-parse HEAD)"
