import { configure } from '@testing-library/react-native';
import { setUpTests } from 'react-native-reanimated';

jest.mock('react-native-keyboard-controller', () => require('react-native-keyboard-controller/jest'));

// The real sheet needs native layout, and logs a warning for each measurement that it lacks.
jest.mock('@gorhom/bottom-sheet', () => require('./bottomSheetMock').bottomSheetMock);

// Jest lays nothing out, so a list is told that it is 390 by 844 points and that a row is 62 points high.
jest.mock('@shopify/flash-list/dist/recyclerview/utils/measureLayout', () => {
  const measureList = () => ({ x: 0, y: 0, width: 390, height: 844 });
  return {
    ...jest.requireActual('@shopify/flash-list/dist/recyclerview/utils/measureLayout'),
    measureParentSize: measureList,
    measureFirstChildLayout: measureList,
    measureItemLayout: () => ({ x: 0, y: 0, width: 390, height: 62 }),
  };
});

setUpTests();

// The default of 1 s is too short under CPU load.
configure({ asyncUtilTimeout: 20_000 });
