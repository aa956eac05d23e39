import {
  useEffect,
  useEffectEvent,
  useRef,
  useState,
  type ReactElement,
} from "react";
import { LIMITS } from "../../api/generated/limits";
import { useJobSummary } from "../../api/job-summary";
import { useHasPermission } from "../../api/permissions";
import { useSetPurchaseOrder } from "../../api/statements";
import { useDebouncedValue } from "../../hooks/useDebouncedValue";
import { RequestErrorBanner } from "../screen";
import { TextInputField } from "../ui";

interface SelfSavingFieldProps {
  jobId: string;
  storedText: string;
}

function SelfSavingField({
  jobId,
  storedText,
}: SelfSavingFieldProps): ReactElement {
  const setPurchaseOrder = useSetPurchaseOrder(jobId);
  const [typedText, setTypedText] = useState<string>();
  const debouncedText = useDebouncedValue(typedText);
  const sentText = useRef<string>(undefined);

  const saveTypedText = useEffectEvent(() => {
    if (typedText !== undefined && typedText !== sentText.current) {
      sentText.current = typedText;
      setPurchaseOrder.mutate(typedText);
    }
  });

  // The cleanup runs when typing pauses, and when the field unmounts before that.
  useEffect(() => () => saveTypedText(), [debouncedText]);

  const text = typedText ?? storedText;
  const isSaved =
    setPurchaseOrder.isSuccess && setPurchaseOrder.variables === text;

  return (
    <>
      <TextInputField
        label="Purchase order (optional)"
        value={text}
        onChangeText={setTypedText}
        hint={isSaved ? "Saved" : undefined}
        maxLength={LIMITS.purchaseOrderLength.max}
        autoCapitalize="characters"
        autoCorrect={false}
        returnKeyType="done"
      />
      <RequestErrorBanner
        error={setPurchaseOrder.error}
        onRetry={() => setPurchaseOrder.mutate(text)}
      />
    </>
  );
}

/**
 * Saves as it is typed, because a card on file or a direct payment settles the job without a tap on Pay.
 * Renders nothing for a user who may not pay, or until the job's summary has loaded.
 */
export function PurchaseOrderField({
  jobId,
}: {
  jobId: string;
}): ReactElement | null {
  const summary = useJobSummary(jobId).data;
  const canPay = useHasPermission("pay");

  return summary && canPay ? (
    <SelfSavingField jobId={jobId} storedText={summary.purchaseOrder ?? ""} />
  ) : null;
}
