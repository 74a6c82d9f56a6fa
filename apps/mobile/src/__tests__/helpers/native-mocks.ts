import "expo-router/testing-library";

jest.mock("react-native-worklets", () =>
  jest.requireActual("react-native-worklets/src/mock"),
);

jest.mock("react-native-keyboard-controller", () =>
  jest.requireActual("react-native-keyboard-controller/jest"),
);

// Metro bundles the source. In the CommonJS build that Jest resolves, Babel misses the gesture worklets.
jest.mock("react-native-gesture-handler", () =>
  jest.requireActual("react-native-gesture-handler/src"),
);
jest.mock("react-native-gesture-handler/ReanimatedSwipeable", () =>
  jest.requireActual(
    "react-native-gesture-handler/src/components/ReanimatedSwipeable",
  ),
);

// Always open, which suits Sheet: it is mounted only while it is shown.
jest.mock("@gorhom/bottom-sheet", () => ({
  ...jest.requireActual("@gorhom/bottom-sheet/mock"),
  __esModule: true,
}));

// FlashList measures through native views, which have no size in Jest.
jest.mock("@shopify/flash-list/dist/recyclerview/utils/measureLayout", () => {
  const viewport = { x: 0, y: 0, width: 390, height: 844 };
  return {
    ...jest.requireActual(
      "@shopify/flash-list/dist/recyclerview/utils/measureLayout",
    ),
    measureParentSize: () => viewport,
    measureFirstChildLayout: () => viewport,
    measureItemLayout: () => ({ ...viewport, height: 100 }),
  };
});

jest.mock("expo-sharing", () => ({ shareAsync: jest.fn() }));
jest.mock("expo-document-picker", () => ({ getDocumentAsync: jest.fn() }));

// The router's testing library installs a partial mock. The real library runs on the worklets mock.
jest.dontMock("react-native-reanimated");
