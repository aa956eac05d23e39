import { useNavigation } from "@react-navigation/native";
import { useState, type ReactElement } from "react";
import type { DispatchMechanic } from "../../../api/generated";
import { ListRow, Row, RowGroup } from "../../../components/ui";
import { DocumentTile } from "./DocumentTile";
import type { DocumentLoads } from "./useDocumentLoads";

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
      {documents.map((document, index) => (
        <DocumentTile
          key={document.label}
          {...document}
          loads={loads}
          onEnlarge={() => openViewer(index)}
        />
      ))}
    </Row>
  );
}
