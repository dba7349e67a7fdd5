/** @expo/metro-runtime: it talks to the development server, and there is none. */
