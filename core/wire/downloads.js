/**
 * downloads.js
 * What a site offers to install.
 */

/** The address of the site's Android app. Null if it has none, or does not answer. */
export async function findAndroidApp(site, fetch) {
  try {
    const { android } = await (await fetch(`${site}/downloads.json`)).json();
    return android ? `${site}/${android}` : null;
  } catch {
    return null;
  }
}
