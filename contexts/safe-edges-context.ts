import { createContext } from 'react';

import type { Edge } from 'react-native-safe-area-context';

export const ALL_EDGES: Edge[] = ['top', 'right', 'bottom', 'left'];

/** The edges that a Screen pads. Above a tab bar, the bar pads the bottom instead. */
export const SafeEdgesContext = createContext(ALL_EDGES);
