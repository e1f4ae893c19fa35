export type Localization = {
  /** ISO 639-1 codes in the user's order of preference. */
  getDeviceLanguageCodes: () => string[];
  /** Sets the direction of native views from the next launch on. */
  setRightToLeft: (isRightToLeft: boolean) => void;
};
