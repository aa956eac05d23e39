import { useRef, useState } from "react";
import type { FieldPath, FieldValues, UseFormReturn } from "react-hook-form";
import { getProblem } from "../../api/errors";

interface FormSubmission {
  submitForm: () => Promise<void>;
  isSubmitting: boolean;
  /** A failure that belongs to no field. Show it in a `RequestErrorBanner`. */
  submitError: Error | null;
  /** For a sheet, which stays mounted and would show the error again when it reopens. */
  clearSubmitError: () => void;
}

/**
 * Validates `form` and calls `sendValues` with the parsed values. `fieldsByApiName` maps the fields
 * that the server can name in a 400 to the form fields that show the message.
 */
export function useFormSubmission<Values extends FieldValues, Output>(
  form: UseFormReturn<Values, unknown, Output>,
  sendValues: (values: Output) => Promise<unknown>,
  fieldsByApiName: Record<string, FieldPath<Values>> = {},
): FormSubmission {
  const [submitError, setSubmitError] = useState<Error | null>(null);
  const isInProgress = useRef(false);

  function showError(error: Error): void {
    const fieldErrors = (getProblem(error)?.errors ?? []).flatMap(
      ({ field, message }) => {
        const name = fieldsByApiName[field];
        return name ? [{ name, message }] : [];
      },
    );

    fieldErrors.forEach(({ name, message }, index) =>
      form.setError(name, { message }, { shouldFocus: index === 0 }),
    );
    setSubmitError(fieldErrors.length === 0 ? error : null);
  }

  async function submitForm(): Promise<void> {
    // The keyboard's return key can submit while the button is disabled.
    if (isInProgress.current) {
      return;
    }

    isInProgress.current = true;
    setSubmitError(null);
    try {
      await form.handleSubmit((values) =>
        sendValues(values).catch(showError),
      )();
    } finally {
      isInProgress.current = false;
    }
  }

  return {
    submitForm,
    isSubmitting: form.formState.isSubmitting,
    submitError,
    clearSubmitError: () => setSubmitError(null),
  };
}
