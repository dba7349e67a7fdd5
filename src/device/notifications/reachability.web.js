/**
 * reachability.web.js
 * A browser tells a page nothing more about whether it can be heard.
 */

export const REACH = {
  when: "only while this page is open",
  title: "A closed page hears nothing",
  detail:
    "Sounds wait for up to 3 days, and show when you come back. A browser’s notification has the system’s tone: to hear a friend’s own sound, turn on “Play sounds here” on the board.",
};

export const readAdvice = async () => null;

export const readDeviceChecks = async () => [];
