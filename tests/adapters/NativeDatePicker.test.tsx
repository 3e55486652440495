import { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import { fireEvent, render, screen } from '@testing-library/react-native';
import { AndroidDatePicker, IosDatePicker } from '../../adapters/NativeDatePicker';
import type { SheetProps } from '../../components/common/Sheet';
import { AppearanceProvider } from '../../contexts/AppearanceContext';
import { pressButton } from '../support/interactions';

jest.mock('@react-native-community/datetimepicker', () => ({
  __esModule: true,
  default: 'DateTimePicker',
  DateTimePickerAndroid: { open: jest.fn() },
}));
jest.mock('../../components/common/Sheet', () => ({
  Sheet: ({ children, footer }: SheetProps) => (
    <>
      {children}
      {footer}
    </>
  ),
}));

const LATE_ON_15_FEBRUARY = new Date(2027, 1, 15, 23, 59);
const CHANGE_EVENT = { nativeEvent: { timestamp: LATE_ON_15_FEBRUARY.getTime(), utcOffset: 0 } };
const openMock = jest.mocked(DateTimePickerAndroid.open);

function buildProps() {
  return { title: 'Move-in date', value: '2027-02-01', onSelect: jest.fn(), onCancel: jest.fn() };
}

beforeEach(() => openMock.mockClear());

describe('on Android', () => {
  it("selects the calendar day in the phone's time zone", () => {
    const props = buildProps();
    render(<AndroidDatePicker {...props} />);

    openMock.mock.lastCall?.[0].onValueChange?.(CHANGE_EVENT, LATE_ON_15_FEBRUARY);

    expect(props.onSelect).toHaveBeenCalledWith('2027-02-15');
  });

  it('cancels when the dialog is dismissed', () => {
    const props = buildProps();
    render(<AndroidDatePicker {...props} />);

    openMock.mock.lastCall?.[0].onDismiss?.();

    expect(props.onCancel).toHaveBeenCalledTimes(1);
  });

  it('cancels when the dialog cannot open', () => {
    const props = buildProps();
    render(<AndroidDatePicker {...props} />);

    openMock.mock.lastCall?.[0].onError?.(new Error('E_NO_ACTIVITY'));

    expect(props.onCancel).toHaveBeenCalledTimes(1);
  });

  it('does not reopen the dialog on a later render', () => {
    render(<AndroidDatePicker {...buildProps()} />);

    screen.rerender(<AndroidDatePicker {...buildProps()} />);

    expect(openMock).toHaveBeenCalledTimes(1);
  });
});

describe('on iOS', () => {
  it('selects the highlighted day when Done is pressed', async () => {
    const props = buildProps();
    render(<IosDatePicker {...props} />, { wrapper: AppearanceProvider });
    await screen.findByText('Done');
    const calendar = screen.UNSAFE_getByProps({ display: 'inline' });
    fireEvent(calendar, 'valueChange', CHANGE_EVENT, LATE_ON_15_FEBRUARY);

    await pressButton('Done');

    expect(props.onSelect.mock.calls).toEqual([['2027-02-15']]);
  });

  it('cancels when the sheet is closed', async () => {
    const props = buildProps();
    render(<IosDatePicker {...props} />, { wrapper: AppearanceProvider });

    fireEvent(await screen.findByText('Done'), 'close');

    expect(props.onCancel).toHaveBeenCalledTimes(1);
  });
});
