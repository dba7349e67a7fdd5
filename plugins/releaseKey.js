/**
 * releaseKey.js
 * The settings that name the owner's signing key, and what to say without them.
 */

const DEFAULT_ALIAS = "soundboard";

const NO_KEY = `A release build is signed with a key of your own. Make one, once, and keep it safe:

  keytool -genkeypair -keystore ~/soundboard.keystore -alias ${DEFAULT_ALIAS} -keyalg RSA -keysize 4096 -validity 10000 -dname CN=Soundboard

Then name it, and build again:

  export ANDROID_KEYSTORE=~/soundboard.keystore ANDROID_KEYSTORE_PASSWORD=...`;

module.exports = { DEFAULT_ALIAS, NO_KEY };
