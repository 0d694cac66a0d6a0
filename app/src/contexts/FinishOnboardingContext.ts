import noop from 'lodash/noop';
import { createContext } from 'react';

/** The function that replaces the onboarding navigator with the main one. */
export const FinishOnboardingContext = createContext<() => void>(noop);
