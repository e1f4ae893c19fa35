import { Easing, FadeIn, FadeInDown } from 'react-native-reanimated';

export const TRANSITION = { duration: 240, easing: Easing.out(Easing.cubic) };

export const FADE_IN = FadeIn.duration(TRANSITION.duration);
export const SLIDE_IN = FadeInDown.duration(TRANSITION.duration);
