import type { ReactElement } from "react";
import { StyleSheet, View } from "react-native";
import { RemotePhoto } from "../../../components/photo/RemotePhoto";
import { Icon, Row, Text, Touchable } from "../../../components/ui";
import { colors, radii, spacing } from "../../../theme";
import type { DocumentLoads } from "./useDocumentLoads";

export const DOCUMENT_HEIGHT = 140;

interface DocumentTileProps {
  label: string;
  photoKey: string;
  loads: DocumentLoads;
  /** Its share of a row's width. */
  flex?: number;
  onEnlarge: () => void;
}

/** An ID image or a qualification's document. It is never cached, and each download is audited. */
export function DocumentTile({
  label,
  photoKey,
  loads,
  flex,
  onEnlarge,
}: DocumentTileProps): ReactElement {
  if (loads.getLoadState(photoKey) === "failed") {
    return (
      <Touchable
        aria-label={`Retry ${label}`}
        onPress={() => loads.setLoadState(photoKey, "loading")}
        style={[styles.document, { flex }]}
      >
        <View style={[styles.frame, styles.failure]}>
          <Icon name="refresh" size={24} color="emphasis" />
          <Text variant="bodyStrong" color="emphasis">
            Retry
          </Text>
        </View>
        <Text variant="small" color="danger">
          {label} did not load
        </Text>
      </Touchable>
    );
  }

  return (
    <Touchable
      aria-label={`Enlarge ${label}`}
      onPress={onEnlarge}
      style={[styles.document, { flex }]}
    >
      <View style={styles.frame}>
        <RemotePhoto
          photoKey={photoKey}
          size="full"
          isIdentityDocument
          onLoadResult={(result) => loads.setLoadState(photoKey, result)}
        />
      </View>
      <Row gap="xs" wrap>
        <Text variant="small" color="secondary">
          {label}
        </Text>
        <Icon name="expand-outline" size={14} color="secondary" />
      </Row>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  document: { gap: spacing.xs },
  failure: { alignItems: "center", justifyContent: "center", gap: spacing.xs },
  frame: {
    height: DOCUMENT_HEIGHT,
    borderRadius: radii.tile,
    backgroundColor: colors.raised,
    overflow: "hidden",
  },
});
