import type { ReactElement } from "react";
import { useBlocks } from "../../../api/blocks";
import type { Block } from "../../../api/generated";
import { BlockSheet } from "../../../components/blocks/BlockSheet";
import {
  QueryFallbackScreen,
  Screen,
  ScreenHeader,
  ScrollContent,
} from "../../../components/screen";
import {
  Avatar,
  ListRow,
  RowGroup,
  SkeletonRows,
  StateMessage,
  TextButton,
} from "../../../components/ui";
import { useSheet } from "../../../hooks/useSheet";
import { useCurrentUser } from "../../../session/current-user";
import { formatDate } from "../../../utils/time";

function BlockRow({ block }: { block: Block }): ReactElement {
  const unblockSheet = useSheet();

  return (
    <>
      <ListRow
        leading={<Avatar name={block.name} />}
        title={block.name}
        subtitle={`Blocked ${formatDate(block.createdAt)}`}
        detail={
          <TextButton
            label="Unblock"
            accessibilityLabel={`Unblock ${block.name}`}
            onPress={unblockSheet.openSheet}
          />
        }
      />
      <BlockSheet
        target={block}
        action="unblock"
        {...unblockSheet.sheetProps}
      />
    </>
  );
}

export function BlockedScreen(): ReactElement {
  const { role } = useCurrentUser();
  const blocks = useBlocks();
  const otherParty = role === "operator" ? "a mechanic" : "an operator";
  const header = (
    <ScreenHeader
      title={role === "operator" ? "Blocked mechanics" : "Blocked operators"}
    />
  );

  if (!blocks.data) {
    return (
      <QueryFallbackScreen
        header={header}
        query={blocks}
        skeleton={<SkeletonRows rowCount={2} />}
      />
    );
  }

  return (
    <Screen header={header}>
      <ScrollContent onRefresh={blocks.refetch}>
        {blocks.data.items.length === 0 ? (
          <StateMessage
            icon="ban"
            tone="secondary"
            title="Nobody is blocked"
            message={`To stop working with ${otherParty}, open one of your jobs with them and choose Block in its menu.`}
          />
        ) : (
          <RowGroup>
            {blocks.data.items.map((block) => (
              <BlockRow key={block.id} block={block} />
            ))}
          </RowGroup>
        )}
      </ScrollContent>
    </Screen>
  );
}
