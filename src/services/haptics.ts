export type HapticEffect = 'holdStart' | 'holdEnd' | 'phraseMatched' | 'emergencyStop' | 'wrongPin';

export type Haptics = {
  /** Returns at once and never throws. */
  play: (effect: HapticEffect) => void;
};
