import { Uniwind } from 'uniwind';

import { readColorTokens } from '../../scripts/read-color-token';

jest.mock('@gorhom/bottom-sheet', () => require('./bottom-sheet-mock'));
jest.mock('react-native-keyboard-controller', () =>
  require('react-native-keyboard-controller/jest')
);

// Jest has no layout. A tall list with short rows makes FlashList render about a hundred rows.
jest.mock('@shopify/flash-list/dist/recyclerview/utils/measureLayout', () => {
  const listLayout = { x: 0, y: 0, width: 390, height: 5000 };
  return {
    ...jest.requireActual('@shopify/flash-list/dist/recyclerview/utils/measureLayout'),
    measureParentSize: () => listLayout,
    measureFirstChildLayout: () => listLayout,
    measureItemLayout: () => ({ ...listLayout, height: 50 }),
  };
});

// Jest does not compile global.css, so the colour tokens that code reads are registered here.
for (const theme of ['light', 'dark'] as const) {
  Uniwind.updateCSSVariables(theme, readColorTokens(theme));
}
