import { useMutation } from "@tanstack/react-query";
import { setStringAsync } from "expo-clipboard";
import type { ComponentProps, ReactElement } from "react";
import { useAnnouncement } from "../../hooks/useAnnouncement";
import { Button, FieldMessage } from "../ui";

interface CopyButtonProps extends Pick<
  ComponentProps<typeof Button>,
  "label" | "variant" | "fill"
> {
  /** Also show it as selectable text, which the error message refers to. */
  text: string;
}

export function CopyButton({
  text,
  label,
  variant,
  fill,
}: CopyButtonProps): ReactElement {
  const {
    mutate: copyText,
    data: isCopied,
    isError,
  } = useMutation({ mutationFn: () => setStringAsync(text) });
  useAnnouncement(isCopied ? "Copied" : undefined);

  return (
    <>
      {(isError || isCopied === false) && (
        <FieldMessage error="Could not copy. Press and hold the text to select it." />
      )}
      <Button
        label={isCopied ? "Copied" : label}
        icon={isCopied ? "checkmark" : "copy-outline"}
        variant={variant}
        fill={fill}
        onPress={copyText}
      />
    </>
  );
}
