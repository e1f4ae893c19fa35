import type { Ref } from 'react';
import type { View } from 'react-native';
import { createContext } from 'react';

/** The ref for the card that the list has to keep in view. */
export const PriorityCardContext = createContext<Ref<View>>(null);
