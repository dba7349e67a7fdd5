#!/bin/sh
# Runs $CHROMIUM without the address bar's pop-ups: two hidden pages for each
# window, which take a quarter of a short test's work. Chromium heeds only the
# last --disable-features, so they are added to Playwright's own.
for argument; do
  shift
  case $argument in
    --disable-features=*) argument=$argument,WebUIOmniboxPopup,WebUIOmniboxAimPopup ;;
  esac
  set -- "$@" "$argument"
done
exec "$CHROMIUM" "$@"
