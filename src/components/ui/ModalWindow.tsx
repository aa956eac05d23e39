import type { ReactElement } from "react";
import { Modal, type ModalProps } from "react-native";
import { useReducedMotion } from "react-native-reanimated";
import { GuardedArea } from "./DoubleTapGuard";
import { ScrollIntoViewContext } from "./scroll-into-view";

/** A `Modal` is a separate native window, outside the app's double-tap guard and its owner's scroll view. */
export function ModalWindow({
  animationType,
  children,
  ...modalProps
}: ModalProps): ReactElement {
  const isMotionReduced = useReducedMotion();

  return (
    <Modal
      statusBarTranslucent
      navigationBarTranslucent
      animationType={isMotionReduced ? "none" : animationType}
      {...modalProps}
    >
      <ScrollIntoViewContext value={null}>{children}</ScrollIntoViewContext>
      <GuardedArea />
    </Modal>
  );
}
