import type { ReactElement } from "react";
import { Column, SkeletonBlock } from "../../../components/ui";

export function ChatSkeleton(): ReactElement {
  return (
    <>
      <SkeletonBlock width="70%" height={64} />
      <Column align="flex-end">
        <SkeletonBlock width="55%" height={44} />
      </Column>
      <SkeletonBlock width="45%" height={44} />
    </>
  );
}
