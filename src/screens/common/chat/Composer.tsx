import type { ReactElement } from "react";
import { StyleSheet, TextInput, useWindowDimensions } from "react-native";
import type { Chat } from "../../../api/chat-key";
import { PhotoSourceSheet } from "../../../components/photo/PhotoSourceSheet";
import {
  FieldMessage,
  Icon,
  IconButton,
  Row,
  Touchable,
} from "../../../components/ui";
import { useSheet } from "../../../hooks/useSheet";
import {
  colors,
  dimensions,
  MAX_FONT_SCALE,
  radii,
  spacing,
  textColors,
  textVariants,
} from "../../../theme";
import { AttachedPhoto } from "./AttachedPhoto";
import { useComposer } from "./useComposer";

export function Composer({ chat }: { chat: Chat }): ReactElement {
  const { draft, isSendable, errorMessage, setText, setPhoto, sendDraft } =
    useComposer(chat);
  const photoSheet = useSheet();

  // The input grows with its text, and returns to one line once that is sent.
  const fontScale = Math.min(useWindowDimensions().fontScale, MAX_FONT_SCALE);
  const emptyInputHeight =
    dimensions.touchTarget + textVariants.body.lineHeight * (fontScale - 1);

  return (
    <>
      {draft.photoFileName !== null && (
        <AttachedPhoto
          fileName={draft.photoFileName}
          onRemove={() => setPhoto(null)}
        />
      )}
      <Row gap="sm" align="flex-end" style={styles.controls}>
        <IconButton
          icon="camera-outline"
          label="Add a photo"
          onPress={photoSheet.openSheet}
        />
        <TextInput
          aria-label="Message"
          accessibilityHint={errorMessage}
          value={draft.text}
          onChangeText={setText}
          placeholder={
            draft.photoFileName === null ? "Message" : "Add a caption"
          }
          placeholderTextColor={textColors.secondary}
          selectionColor={colors.accentFill}
          keyboardAppearance="dark"
          maxFontSizeMultiplier={MAX_FONT_SCALE}
          multiline
          style={[
            styles.input,
            draft.text === "" && { height: emptyInputHeight },
          ]}
        />
        <Touchable
          aria-label="Send"
          disabled={!isSendable}
          onPress={sendDraft}
          style={[styles.sendButton, isSendable && styles.enabledSendButton]}
        >
          <Icon
            name="arrow-up"
            size={22}
            color={isSendable ? "onFill" : "secondary"}
          />
        </Touchable>
      </Row>
      <FieldMessage error={errorMessage} />
      <PhotoSourceSheet
        {...photoSheet.sheetProps}
        onPicked={([fileName = null]) => setPhoto(fileName)}
      />
    </>
  );
}

const styles = StyleSheet.create({
  controls: { marginLeft: -spacing.sm },
  input: {
    ...textVariants.body,
    flex: 1,
    minWidth: 0,
    minHeight: dimensions.touchTarget,
    maxHeight: 136,
    paddingHorizontal: spacing.lg,
    paddingTop: spacing.md,
    paddingBottom: spacing.md,
    borderRadius: radii.sheet,
    borderWidth: 1,
    borderColor: colors.controlBorder,
    backgroundColor: colors.input,
    color: textColors.primary,
  },
  sendButton: {
    alignItems: "center",
    justifyContent: "center",
    borderRadius: radii.round,
    backgroundColor: colors.raised,
  },
  enabledSendButton: { backgroundColor: colors.accentFill },
});
