/**
 * classes.js
 * Joins class names, leaving out those that don't apply.
 */

export default function classes(...names) {
  return names.filter(Boolean).join(" ");
}
