import type { ReactElement } from "react";
import { Modal, type ModalProps } from "react-native";
import { useReducedMotion } from "react-native-reanimated";
import { GuardedArea } from "./DoubleTapGuard";
import { useModalPresentation } from "./modal-dismissal";
import { ScrollIntoViewContext } from "./scroll-into-view";

/** A `Modal` is a separate native window, outside the app's double-tap guard and its owner's scroll view. */
export function ModalWindow({
  visible,
  animationType,
  children,
  ...modalProps
}: Omit<ModalProps, "onShow" | "onDismiss">): ReactElement {
  const isMotionReduced = useReducedMotion();
  const { isPresented, ...presentationHandlers } = useModalPresentation();

  // An open modal can be unmounted with its screen, as at sign-out. Its dismissal must not animate during that transition.
  const isAnimated = !isMotionReduced && !(isPresented && visible);

  return (
    <Modal
      statusBarTranslucent
      navigationBarTranslucent
      visible={visible}
      animationType={isAnimated ? animationType : "none"}
      {...presentationHandlers}
      {...modalProps}
    >
      <ScrollIntoViewContext value={null}>{children}</ScrollIntoViewContext>
      <GuardedArea />
    </Modal>
  );
}
