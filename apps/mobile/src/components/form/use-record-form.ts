import {
  createFormHook,
  revalidateLogic,
  useStore,
} from "@tanstack/react-form";
import { hasChangedFields } from "@valinch/collection/changed-fields";
import type { ValidationResult } from "@valinch/collection/validation";
import { useRef, useState } from "react";
import type { TextInput } from "react-native";
import { useExitGuard, type ExitGuard } from "@/hooks/use-exit-guard";
import { showError, showSuccess, type ToastAction } from "@/lib/feedback";
import { BoundDate, BoundText } from "./BoundFields";
import { fieldContext, formContext } from "./form-contexts";

export interface FormControls {
  inputs: Map<string, TextInput | null>;
  exitGuard: ExitGuard;
  submitForm: () => Promise<void>;
}

interface SaveConfirmation {
  message: string;
  action?: ToastAction;
  /** Defaults to going back. */
  navigate?: () => void;
}

/** Resolves with null when the record was not saved. */
export type SaveRecord<Draft> = (
  draft: Draft,
) => Promise<SaveConfirmation | null>;

export interface Autosave<Values> {
  restoredValues?: Values;
  /** Receives null when there is nothing left to keep. */
  storeValues: (values: Values | null) => void;
}

interface RecordFormOptions<Values, Draft> {
  initialValues: Values;
  parse: (values: Values) => ValidationResult<Draft>;
  save: SaveRecord<Draft>;
  autosave?: Autosave<Values>;
}

const { useAppForm } = createFormHook({
  fieldContext,
  formContext,
  fieldComponents: { Text: BoundText, Date: BoundDate },
  formComponents: {},
});

/** Validates on Save and on every change after that, saves at most once, and guards unsaved text. */
export function useRecordForm<Values extends object, Draft>({
  initialValues,
  parse,
  save,
  autosave,
}: RecordFormOptions<Values, Draft>) {
  const [defaultValues] = useState(initialValues);
  const [inputs] = useState(() => new Map<string, TextInput | null>());
  const isSubmitLockedRef = useRef(false);

  const isChanged = (values: Values) => hasChangedFields(defaultValues, values);
  const clearAutosave = () => autosave?.storeValues(null);

  const form = useAppForm({
    defaultValues: autosave?.restoredValues ?? defaultValues,
    listeners: {
      onChange: ({ formApi: { state } }) =>
        autosave?.storeValues(isChanged(state.values) ? state.values : null),
    },
    validationLogic: revalidateLogic(),
    validators: {
      onDynamic: ({ value }) => {
        const parsed = parse(value);
        return parsed.ok ? undefined : { fields: parsed.error };
      },
    },
  });
  const hasChanges = useStore(form.store, ({ values }) => isChanged(values));
  const exitGuard = useExitGuard(hasChanges, clearAutosave);

  async function saveAndExit(draft: Draft): Promise<boolean> {
    const confirmation = await save(draft);
    if (!confirmation) return false;
    clearAutosave();
    showSuccess(confirmation.message, confirmation.action);
    exitGuard.exitScreen(confirmation.navigate);
    return true;
  }

  async function validateAndSave(): Promise<boolean> {
    await form.handleSubmit();
    const parsed = parse(form.state.values);
    if (parsed.ok) return saveAndExit(parsed.value);

    const invalidInput = [...inputs].find(
      ([name]) => name in parsed.error,
    )?.[1];
    if (invalidInput) invalidInput.focus();
    else showError(Object.values(parsed.error).join(". "));
    return false;
  }

  async function submitForm(): Promise<void> {
    if (isSubmitLockedRef.current) return;
    isSubmitLockedRef.current = true;
    // Stays locked after a save, because the form can be pressed until its closing animation ends.
    isSubmitLockedRef.current = await validateAndSave();
  }

  const controls: FormControls = { inputs, exitGuard, submitForm };
  return { form, controls };
}
