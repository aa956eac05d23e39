import { useNavigation } from "@react-navigation/native";
import type { ReactElement } from "react";
import { StyleSheet, View } from "react-native";
import { RemotePhoto } from "../../../components/photo/RemotePhoto";
import { StoredPhoto } from "../../../components/photo/StoredPhoto";
import { Text, Touchable } from "../../../components/ui";
import { colors, radii, spacing, textColors } from "../../../theme";
import { isUnsent, type ChatMessage } from "./chat-items";

function SentPhoto({ photoKey }: { photoKey: string }): ReactElement {
  const navigation = useNavigation();

  return (
    <Touchable
      aria-label="View photo"
      onPress={() =>
        navigation.navigate("PhotoViewer", {
          photoKeys: [photoKey],
          initialIndex: 0,
        })
      }
      style={styles.photo}
    >
      <RemotePhoto photoKey={photoKey} size="thumbnail" />
    </Touchable>
  );
}

function renderPhoto(message: ChatMessage): ReactElement | null {
  if (!isUnsent(message)) {
    return message.photoKey === null ? null : (
      <SentPhoto photoKey={message.photoKey} />
    );
  }

  return message.photoFileName === null ? null : (
    <View accessible role="img" aria-label="Unsent photo" style={styles.photo}>
      <StoredPhoto fileName={message.photoFileName} />
    </View>
  );
}

export function MessageBubble({
  message,
  isOwn,
}: {
  message: ChatMessage;
  isOwn: boolean;
}): ReactElement {
  const photo = renderPhoto(message);

  return (
    <View
      style={[
        styles.bubble,
        isOwn ? styles.ownBubble : styles.receivedBubble,
        photo && styles.photoBubble,
      ]}
    >
      {photo}
      {message.text !== null && (
        <Text
          aria-label={`${isOwn ? "You" : "Received"}: ${message.text}`}
          color={isOwn ? "onFill" : "primary"}
          selectable
          style={styles.text}
        >
          {message.text}
        </Text>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  bubble: { maxWidth: "82%", padding: spacing.xs, borderRadius: radii.card },
  ownBubble: {
    borderBottomRightRadius: spacing.xs,
    backgroundColor: textColors.accent,
  },
  receivedBubble: {
    borderBottomLeftRadius: spacing.xs,
    backgroundColor: colors.raised,
  },
  photoBubble: { width: 240 },
  photo: {
    aspectRatio: 4 / 3,
    borderRadius: radii.card - spacing.xs,
    backgroundColor: colors.inset,
    overflow: "hidden",
  },
  text: { paddingHorizontal: 10, paddingVertical: 6 },
});
