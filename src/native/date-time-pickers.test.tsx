import { DateTimePickerAndroid } from "@react-native-community/datetimepicker";
import { fireEvent, screen } from "@testing-library/react-native";
import { renderWithProviders } from "../../test/support/render";
import { AndroidDateTimePicker } from "./AndroidDateTimePicker";
import { IosDateTimePicker } from "./IosDateTimePicker";

jest.mock("@react-native-community/datetimepicker", () => ({
  __esModule: true,
  default: "NativeDateTimePicker",
  DateTimePickerAndroid: {
    open: jest.fn(),
    dismiss: jest.fn(async () => true),
  },
}));

const MINIMUM_DATE = new Date("2027-01-09T16:00:00Z");
const PICKED_DATE = new Date("2027-01-11T20:30:00Z");

function renderPicker(Picker, values = {}) {
  const props = {
    title: "Arrival time",
    initialDate: new Date("2027-01-09T17:00:00Z"),
    minimumDate: MINIMUM_DATE,
    timeZone: "America/Denver",
    onConfirm: jest.fn(),
    onCancel: jest.fn(),
    ...values,
  };

  renderWithProviders(<Picker {...props} />);
  return props;
}

describe("iOS", () => {
  const getNativePicker = () => screen.root.findByType("NativeDateTimePicker");

  it("shows the wheels in the given time zone", () => {
    renderPicker(IosDateTimePicker);

    expect(getNativePicker()).toHaveProp("timeZoneName", "America/Denver");
  });

  it("confirms the picked time", () => {
    const { onConfirm } = renderPicker(IosDateTimePicker);

    fireEvent(getNativePicker(), "valueChange", {}, PICKED_DATE);
    fireEvent.press(screen.getByRole("button", { name: "Set time" }));

    expect(onConfirm).toHaveBeenCalledWith(PICKED_DATE);
  });

  it("confirms the minimum date when the initial date is earlier", () => {
    const { onConfirm } = renderPicker(IosDateTimePicker, {
      initialDate: new Date("2027-01-01T00:00:00Z"),
    });

    fireEvent.press(screen.getByRole("button", { name: "Set time" }));

    expect(onConfirm).toHaveBeenCalledWith(MINIMUM_DATE);
  });
});

describe("Android", () => {
  const getOpenDialog = () => DateTimePickerAndroid.open.mock.lastCall[0];

  it("asks for the date, then for the time on that date, in the given time zone", () => {
    renderPicker(AndroidDateTimePicker);

    getOpenDialog().onValueChange({}, PICKED_DATE);

    expect(DateTimePickerAndroid.open.mock.calls.flat()).toMatchObject([
      {
        mode: "date",
        timeZoneName: "America/Denver",
        minimumDate: MINIMUM_DATE,
      },
      { mode: "time", timeZoneName: "America/Denver", value: PICKED_DATE },
    ]);
  });

  it("confirms the result of the time dialog", () => {
    const { onConfirm } = renderPicker(AndroidDateTimePicker);

    getOpenDialog().onValueChange({}, MINIMUM_DATE);
    getOpenDialog().onValueChange({}, PICKED_DATE);

    expect(onConfirm.mock.calls).toEqual([[PICKED_DATE]]);
  });

  it.each(["onDismiss", "onError"])(
    "cancels on the dialog's %s",
    (callbackName) => {
      const { onCancel } = renderPicker(AndroidDateTimePicker);

      getOpenDialog()[callbackName]();

      expect(onCancel).toHaveBeenCalled();
    },
  );
});
