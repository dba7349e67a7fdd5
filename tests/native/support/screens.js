/**
 * screens.js
 * Mounts the whole app on a Phone, and uses it as a person would.
 */

import {
  act,
  cleanup,
  fireEvent,
  render,
} from "@testing-library/react-native/pure";
import { State } from "react-native-gesture-handler";
import {
  fireGestureHandler,
  getByGestureTestId,
} from "react-native-gesture-handler/jest-utils";
import { until } from "./until";

jest.mock(
  "react-native-safe-area-context",
  () => require("react-native-safe-area-context/jest/mock").default,
);

// State arrives from real sockets, at moments that no act() can enclose.
beforeEach(() => (globalThis.IS_REACT_ACT_ENVIRONMENT = false));

afterEach(cleanup);

// Stops reanimated's frames, which go on for a countdown that is no longer shown.
afterAll(() => jest.useFakeTimers());

/** Launches the app with its screens, and gives the queries for them. */
export function openScreens(phone, options) {
  phone.launch({ screen: true, ...options });
  return mountScreens(phone);
}

/** The same in a process that is running, as when Android makes a new activity. */
export async function mountScreens(phone) {
  const { Root } = phone.app;
  const view = render(<Root />);
  const button = (name) => view.queryByRole("button", { name });
  const screens = {
    view,
    button,
    text: (text) => view.queryAllByText(text)[0],
    sees: (text) => until(() => screens.text(text)),
    press: async (name) => fireEvent.press(await until(() => button(name))),
    onBoard: () => until(() => button("Add sound")),

    async openGroup(name) {
      await screens.press(new RegExp(name));
      await screens.onBoard();
    },

    /** Keeps a finger on a sound for `ms`. The system's recognisers decide what that was. */
    async touch(soundId, ms) {
      const hold = getByGestureTestId(`hold-${soundId}`);
      const tap = getByGestureTestId(`tap-${soundId}`);
      const isHold = ms >= hold.config.minDurationMs;
      // A tap that does not wait for the hold to fail would fire as well.
      const tapWaits = tap.config.requireToFail?.includes(hold.handlerTag);
      await act(async () => {
        if (isHold) fireGestureHandler(hold);
        if (ms <= tap.config.maxDurationMs && !(isHold && tapWaits)) {
          fireGestureHandler(tap, [{ state: State.END }]);
        }
      });
    },
  };
  await until(() => phone.app.useAppStore.getState().loaded);
  await phone.settled();
  return screens;
}
