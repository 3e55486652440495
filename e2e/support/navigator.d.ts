interface Navigator {
  /** Chromium's Network Information API, which NetInfo listens to. */
  connection: EventTarget;
}
