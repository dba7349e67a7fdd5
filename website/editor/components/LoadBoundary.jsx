/**
 * LoadBoundary.jsx
 * Wraps a part that is fetched when first used, so that a part that fails does
 * not take the page, and its unsaved work, with it.
 * Props: children, fallback (shown until it has come, or if it fails).
 */

import { Component, Suspense } from "react";

import { closeDialog } from "../store/editorStore.js";
import { notify } from "../store/notices.js";

export default class LoadBoundary extends Component {
  state = { failed: false };

  static getDerivedStateFromError = () => ({ failed: true });

  componentDidCatch() {
    closeDialog();
    notify("A part of the editor could not be shown.", {
      detail: "Check your connection, then reload the page.",
      fault: true,
    });
  }

  render() {
    const { fallback, children } = this.props;
    if (this.state.failed) return fallback;
    return <Suspense fallback={fallback}>{children}</Suspense>;
  }
}
