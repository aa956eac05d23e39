import { useNavigation } from "@react-navigation/native";
import type { ReactElement } from "react";
import { Banner } from "../../../components/ui";

/** Keeps a post that was interrupted or blocked offline from being taken for a posted job. */
export function DraftBanner(): ReactElement {
  const navigation = useNavigation();

  return (
    <Banner
      tone="emphasis"
      icon="document-text-outline"
      action={{
        label: "Resume",
        onPress: () => navigation.navigate("PostJob"),
      }}
    >
      You have an unfinished draft.
    </Banner>
  );
}
