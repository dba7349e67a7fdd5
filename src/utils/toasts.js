/**
 * toasts.js
 * Short messages over the screen. ToastHost draws them.
 */

import { Toast } from "toastify-react-native";

import { describeError } from "./describeError";

const READING_MS = 6000;
const DECIDING_MS = 15000;

// toastify starts its own timer only once a toast is drawn, and so loses track
// of one that is replaced or hidden before that.
let timer;

export const hideToast = () => Toast.hide();

function show(props, type = "card") {
  const ms =
    props.action && props.tone === "problem" ? DECIDING_MS : READING_MS;
  clearTimeout(timer);
  timer = setTimeout(hideToast, ms);
  Toast.show({ type, props, autoHide: false });
}

export const showNews = (title, { detail } = {}) =>
  show({ tone: "news", title, detail });

/** `action` is `{label, run}`. */
export const showProblem = (title, { detail, action } = {}) =>
  show({ tone: "problem", title, detail, action });

/** Shows a failure. Fit to pass to `.catch`. */
export function showError(error) {
  const { message, detail } = describeError(error);
  showProblem(message, { detail });
}

/** A notification's text, in the page. */
export const showArrival = (
  { title, body, subtitle, sound },
  { lead, action } = {},
) =>
  show(
    {
      sound,
      above: lead ?? `${subtitle} sent`,
      // The sound's emoji is drawn large beside it.
      title: sound ? body.slice(sound.emoji.length).trim() : body,
      below: [title, lead && `from ${subtitle}`, action?.label]
        .filter(Boolean)
        .join(" · "),
      action,
    },
    "arrival",
  );
