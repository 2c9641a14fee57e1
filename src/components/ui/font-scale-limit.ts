import { createContext } from 'react';

/**
 * Caps the system font scale of the AppTexts and Inputs inside it. It is for parts that do not
 * scroll, which would otherwise leave no room for the content.
 */
export const FontScaleLimit = createContext<number | undefined>(undefined);
