import { useNavigation } from "@react-navigation/native";
import type { ReactElement } from "react";
import { ListRow, RowGroup, StateMessage } from "../../../components/ui";
import { useHasPermission } from "../../../api/permissions";

/** The screen's footer holds the Post Job button. */
export function NoJobsMessage(): ReactElement {
  const navigation = useNavigation();
  const isManager = useHasPermission("manage_account");

  if (!isManager) {
    return (
      <StateMessage
        icon="airplane"
        title="No jobs yet"
        message="Every job that your team posts appears here."
      />
    );
  }

  return (
    <>
      <StateMessage
        icon="airplane"
        title="No jobs yet"
        message="Post a grounded aircraft, and verified mechanics near the field are alerted at once."
      />
      <RowGroup>
        <ListRow
          icon="bookmark-outline"
          tone="info"
          title="Not grounded today?"
          subtitle="Save your tail numbers to post faster"
          onPress={() => navigation.navigate("Drawer", { screen: "Aircraft" })}
        />
      </RowGroup>
    </>
  );
}
