/**
 * policies.js
 * The content security policy and the caching rule for each path of the site.
 */

const PAGES = {
  "default-src": "'none'",
  "script-src": "'self'",
  "style-src": "'self'",
  "font-src": "'self'",
  "img-src": "'self'",
  "media-src": "'self'",
  "connect-src": "'self'",
  "base-uri": "'self'",
  "form-action": "'none'",
  "frame-ancestors": "'none'",
};

// The app and the editor both make audio in the page, with WebAssembly.
const AUDIO_TOOL = {
  ...PAGES,
  "script-src": "'self' 'wasm-unsafe-eval'",
  "worker-src": "'self'",
  "manifest-src": "'self'",
  "img-src": "'self' data:",
  "media-src": "'self' blob: data:",
  "connect-src": "'self' blob: data:",
};

const APP = {
  ...AUDIO_TOOL,
  // react-native-web writes its style sheets into the page.
  "style-src": "'self' 'unsafe-inline'",
  // A group may name any relay.
  "connect-src": "'self' blob: data: http: https: ws: wss:",
};

const EDITOR = { ...AUDIO_TOOL, "worker-src": "'self' blob:" };

const spell = (policy) =>
  Object.entries(policy)
    .map((directive) => directive.join(" "))
    .join("; ");

export function securityHeaders(path) {
  const policy = path.startsWith("/app/")
    ? APP
    : path.startsWith("/editor/")
      ? EDITOR
      : PAGES;
  return {
    "content-security-policy": spell(policy),
    "referrer-policy": "no-referrer",
    "x-content-type-options": "nosniff",
  };
}

// Vite and Expo put a hash of the content in every name under these folders.
const HASHED = /^\/(assets|editor\/assets|app\/assets|app\/_expo\/static)\//;

export const cacheControl = (path) =>
  HASHED.test(path) ? "public, max-age=31536000, immutable" : "no-cache";
