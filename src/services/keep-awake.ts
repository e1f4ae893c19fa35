/** The screen stays on while any tag is active. Both methods return at once and never throw. */
export type KeepAwake = {
  activate: (tag: string) => void;
  deactivate: (tag: string) => void;
};
