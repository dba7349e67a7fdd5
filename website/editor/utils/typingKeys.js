/**
 * typingKeys.js
 * Enter and Escape in a field whose text stands for a value in the project.
 */

/** Props for the field. `typed` is null while it shows the project's own value. */
export default function typingKeys(typed, { onEnter, onEscape }) {
  return {
    "data-settled": typed === null,
    onKeyDown(event) {
      const handle = { Enter: onEnter, Escape: onEscape }[event.key];
      if (!handle || typed === null || event.nativeEvent.isComposing) return;
      // Or Escape would also close the dialog that the field is in.
      event.preventDefault();
      handle();
    },
  };
}
