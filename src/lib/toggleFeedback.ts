import { createContext } from 'react';

/** Plays the haptic of a toggle. The app root provides it, so components need no service. */
export const ToggleFeedbackContext = createContext<() => void>(() => undefined);
