import {
  act,
  cleanupAsync,
  render,
  screen,
} from "@testing-library/react-native";
import { Modal, Platform } from "react-native";
import { runAfterModalDismissal } from "./modal-dismissal";
import { ModalWindow } from "./ModalWindow";

jest.mock("react-native-reanimated", () => ({ useReducedMotion: () => false }));

const isIos = Platform.OS === "ios";

function getModalProps() {
  return screen.UNSAFE_getByType(Modal).props;
}

function presentModal() {
  render(<ModalWindow visible animationType="fade" />);
  act(() => getModalProps().onShow?.());
}

function closeModal() {
  screen.rerender(<ModalWindow visible={false} animationType="fade" />);
}

describe("ModalWindow", () => {
  beforeEach(() => jest.useFakeTimers());

  // A modal that a test leaves presented would defer the next test's action.
  afterEach(async () => {
    await cleanupAsync();
    jest.runOnlyPendingTimers();
  });

  it("runs an action at once while no modal is presented", () => {
    render(<ModalWindow visible={false} />);
    const action = jest.fn();

    runAfterModalDismissal(action);

    expect(action).toHaveBeenCalledTimes(1);
  });

  it("defers an action while a modal closes, on iOS only", () => {
    presentModal();
    const action = jest.fn();

    closeModal();
    runAfterModalDismissal(action);

    expect(action).toHaveBeenCalledTimes(isIos ? 0 : 1);
  });

  it("has run the action once the modal is dismissed", () => {
    presentModal();
    const action = jest.fn();
    closeModal();
    runAfterModalDismissal(action);

    act(() => getModalProps().onDismiss?.());

    expect(action).toHaveBeenCalledTimes(1);
  });

  it("runs the action although the modal unmounts before its dismissal", () => {
    presentModal();
    const action = jest.fn();
    runAfterModalDismissal(action);

    screen.rerender(<></>);
    jest.runOnlyPendingTimers();

    expect(action).toHaveBeenCalledTimes(1);
  });

  it("leaves an open modal with no dismissal animation, on iOS only", () => {
    presentModal();

    expect(getModalProps().animationType).toBe(isIos ? "none" : "fade");
  });

  it("animates a modal that its owner closes", () => {
    presentModal();

    closeModal();

    expect(getModalProps().animationType).toBe("fade");
  });
});
