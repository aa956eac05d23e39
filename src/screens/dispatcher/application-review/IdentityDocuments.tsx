import { useNavigation } from "@react-navigation/native";
import { useState, type ReactElement } from "react";
import { StyleSheet, View } from "react-native";
import type { DispatchMechanic } from "../../../api/generated";
import { RemotePhoto } from "../../../components/photo/RemotePhoto";
import {
  Icon,
  ListRow,
  Row,
  RowGroup,
  Text,
  Touchable,
} from "../../../components/ui";
import { colors, radii, spacing } from "../../../theme";
import type { DocumentLoads } from "./useDocumentLoads";

export const DOCUMENT_HEIGHT = 140;

/** Every download is audited, so the images load by themselves only for a pending application. */
export function IdentityDocuments({
  mechanic,
  loads,
}: {
  mechanic: DispatchMechanic;
  loads: DocumentLoads;
}): ReactElement {
  const navigation = useNavigation();
  const [isRequested, setIsRequested] = useState(false);

  if (mechanic.status !== "pending" && !isRequested) {
    return (
      <RowGroup>
        <ListRow
          icon="id-card-outline"
          title="Show ID and selfie"
          subtitle="Each view goes in the audit log"
          onPress={() => setIsRequested(true)}
        />
      </RowGroup>
    );
  }

  const documents = [
    { label: "Government ID", photoKey: mechanic.idDocKey, flex: 8 },
    { label: "Selfie", photoKey: mechanic.selfieKey, flex: 5 },
  ];

  function openViewer(initialIndex: number): void {
    navigation.navigate("PhotoViewer", {
      photoKeys: documents.map(({ photoKey }) => photoKey),
      initialIndex,
      isIdentityDocument: true,
    });
  }

  return (
    <Row gap="sm" align="flex-start">
      {documents.map(({ label, photoKey, flex }, index) =>
        loads.getLoadState(photoKey) === "failed" ? (
          <Touchable
            key={label}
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
        ) : (
          <Touchable
            key={label}
            aria-label={`Enlarge ${label}`}
            onPress={() => openViewer(index)}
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
        ),
      )}
    </Row>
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
