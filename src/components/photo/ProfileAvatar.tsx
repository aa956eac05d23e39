import type { ReactElement } from "react";
import { Avatar } from "../ui";
import { RemotePhoto } from "./RemotePhoto";

interface ProfileAvatarProps {
  name: string;
  photoKey: string | null | undefined;
  size?: number;
}

export function ProfileAvatar({
  name,
  photoKey,
  size,
}: ProfileAvatarProps): ReactElement {
  return (
    <Avatar name={name} size={size}>
      {photoKey ? <RemotePhoto photoKey={photoKey} size="thumbnail" /> : null}
    </Avatar>
  );
}
