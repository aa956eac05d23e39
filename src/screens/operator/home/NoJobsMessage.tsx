import { useNavigation } from "@react-navigation/native";
import type { ReactElement } from "react";
import { ListRow, RowGroup, StateMessage } from "../../../components/ui";

/** The screen's footer holds the Post Job button. */
export function NoJobsMessage(): ReactElement {
  const navigation = useNavigation();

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
