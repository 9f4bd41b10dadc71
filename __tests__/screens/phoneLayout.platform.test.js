import { Picker } from '@react-native-picker/picker';
import { screen, within } from '@testing-library/react-native';
import {
  DeviceEventEmitter,
  Dimensions,
  KeyboardAvoidingView,
  Platform,
  ScrollView,
  StatusBar,
  StyleSheet,
  TextInput,
} from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import {
  press,
  renderApp,
  renderReport,
  runAndSettle,
  selectOption,
} from '../support/renderApp.js';
import { createReport } from '../support/reports.js';

const INSETS = { top: 47, bottom: 34, left: 0, right: 0 };
const DEFAULT_WINDOW = Dimensions.get('window');

/** Returns the styles of element and its ancestors, nearest first. */
function listAncestorStyles(element) {
  return element
    ? [
        StyleSheet.flatten(element.props.style) ?? {},
        ...listAncestorStyles(element.parent),
      ]
    : [];
}

function expectAncestorStyle(element, expectedStyle) {
  expect(listAncestorStyles(element)).toContainEqual(
    expect.objectContaining(expectedStyle),
  );
}

const showKeyboard = () =>
  runAndSettle(() =>
    DeviceEventEmitter.emit('keyboardDidShow', {
      endCoordinates: { screenY: 500, height: 344 },
    }),
  );

beforeEach(() => {
  useSafeAreaInsets.mockReturnValue(INSETS);
  Dimensions.set({ window: { ...DEFAULT_WINDOW, fontScale: 1 } });
});

describe('selectors', () => {
  test('iOS mounts a wheel only in an open sheet, and Android has a dialog on each row', async () => {
    await renderApp();
    const modes = screen
      .UNSAFE_queryAllByType(Picker)
      .map(picker => picker.props.mode);

    expect(modes).toEqual(
      Platform.OS === 'ios' ? [] : ['dialog', 'dialog', 'dialog'],
    );
  });

  test.each([
    ['Room type', 10],
    ['Listing type', 6],
    ['Price bracket', 5],
  ])('%s offers an unset item and %d options', async (label, optionCount) => {
    await renderApp();
    await press(label);
    const { props } = screen
      .UNSAFE_getAllByType(Picker)
      .find(picker => picker.props.prompt === label);
    const values = props.children.flat().map(item => item.props.value);

    expect(values).toEqual([
      props.selectedValue,
      ...Array(optionCount).fill(expect.any(String)),
    ]);
  });

  test('the row shows the chosen option', async () => {
    await renderApp();
    await selectOption('Room type', 'home office');

    expect(
      screen.getByText('Home Office', { includeHiddenElements: true }),
    ).toBeOnTheScreen();
  });
});

describe('keyboard', () => {
  test.each([
    ['New', 'Generate'],
    ['Settings', 'Save'],
  ])(
    'on %s, %s is inside a view that pads for the keyboard',
    async (tabName, label) => {
      await renderApp();
      await press(tabName);
      const avoidingView = screen
        .UNSAFE_getAllByType(KeyboardAvoidingView)
        .at(-1);

      expect(avoidingView.props.behavior).toBe('padding');
      expect(within(avoidingView).getByLabelText(label)).toBeVisible();
    },
  );

  test('the focused field scrolls into view', async () => {
    await renderApp();
    jest.spyOn(TextInput.State, 'currentlyFocusedInput').mockReturnValueOnce({
      measureLayout: (container, onMeasured) => onMeasured(16, 640),
    });
    await showKeyboard();

    expect(ScrollView.prototype.scrollTo).toHaveBeenLastCalledWith({ y: 600 });
  });

  test('the header hides its title', async () => {
    await renderApp();
    await showKeyboard();

    expect(screen.queryByText('New report')).toBeNull();
  });
});

describe('system bars', () => {
  test('the status bar is light over the header and the photo', async () => {
    await renderReport({ reports: [createReport(0)] });

    expect(screen.UNSAFE_getByType(StatusBar).props.barStyle).toBe(
      'light-content',
    );
  });

  test('a header starts below the top inset', async () => {
    await renderApp();

    expectAncestorStyle(screen.getByText('New report'), {
      paddingTop: INSETS.top,
    });
  });

  test('the Report’s buttons start below the top inset', async () => {
    await renderReport({ reports: [createReport(0)] });

    expectAncestorStyle(screen.getByLabelText('Back'), {
      paddingTop: INSETS.top,
    });
  });

  test('a footer with no tab bar ends above the bottom inset', async () => {
    await renderApp({ reports: [createReport(0, { propertyName: 'Elm' })] });
    await press('History');
    await press('Elm, 1 room');

    expectAncestorStyle(screen.getByLabelText('Save PDF'), {
      paddingBottom: INSETS.bottom,
    });
  });
});

describe('large text and large screens', () => {
  test('at 200% text the tab bar grows by one label line', async () => {
    Dimensions.set({ window: { ...DEFAULT_WINDOW, fontScale: 2 } });
    await renderApp();

    expectAncestorStyle(screen.getByLabelText('History'), {
      height: 60 + 16 + INSETS.bottom,
    });
  });

  test('at 200% text paired buttons are too wide to share a phone’s row', async () => {
    Dimensions.set({ window: { ...DEFAULT_WINDOW, fontScale: 2 } });
    await renderReport({ reports: [createReport(0)] });

    expectAncestorStyle(screen.getByLabelText('Copy'), { flexBasis: 208 });
  });

  test('report text scales without a limit or a line cap', async () => {
    const report = createReport(0);
    await renderReport({ reports: [report] });
    const { allowFontScaling, maxFontSizeMultiplier, numberOfLines } =
      screen.getByText(report.strategy).props;

    expect([allowFontScaling, maxFontSizeMultiplier, numberOfLines]).toEqual([
      undefined,
      undefined,
      undefined,
    ]);
  });

  test('the report is a centered column on a tablet', async () => {
    await renderReport({ reports: [createReport(0)] });

    expectAncestorStyle(screen.getByText('Condition'), {
      maxWidth: 640,
      alignSelf: 'center',
    });
  });
});
