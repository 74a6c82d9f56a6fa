import {
  validateFields,
  type FieldErrors,
} from "@valinch/collection/validation";
import { askInputSchema, type AskInput } from "@valinch/guide-api/schemas";
import { useState } from "react";
import { Keyboard } from "react-native";
import { SendIcon } from "@/lib/icons";
import { ActionButton } from "../ActionButton";
import { ChipGroup } from "../ChipGroup";
import { ChoiceChip } from "../ChoiceChip";
import { TextField } from "../form/TextField";

interface AskFormProps {
  fixedWhiskyName?: string;
  /** `onStarted` is called once the question is stored in the history. */
  onSubmit: (input: AskInput, onStarted: () => void) => void;
}

const PRESET_QUESTIONS = ["How does it taste?", "What can I use instead?"];

export function AskForm({ fixedWhiskyName, onSubmit }: AskFormProps) {
  const [typedName, setTypedName] = useState("");
  const [question, setQuestion] = useState("");
  const [areErrorsShown, setAreErrorsShown] = useState(false);
  const whiskyName = fixedWhiskyName ?? typedName;
  const validated = validateFields(askInputSchema, { whiskyName, question });
  const errors: FieldErrors =
    areErrorsShown && !validated.ok ? validated.error : {};

  function submitQuestion(): void {
    setAreErrorsShown(!validated.ok);
    if (!validated.ok) return;
    Keyboard.dismiss();
    onSubmit(validated.value, () => setQuestion(""));
  }

  return (
    <>
      <TextField
        label="Whisky"
        value={whiskyName}
        error={errors.whiskyName}
        readOnly={fixedWhiskyName !== undefined}
        multiline={fixedWhiskyName !== undefined}
        autoCapitalize="words"
        autoCorrect={false}
        onChangeText={setTypedName}
      />
      <TextField
        label="Question"
        value={question}
        error={errors.question}
        multiline
        onChangeText={setQuestion}
      />
      <ChipGroup label="Suggestions">
        {PRESET_QUESTIONS.map((preset) => (
          <ChoiceChip
            key={preset}
            label={preset}
            isSelected={preset === question}
            onPress={() => setQuestion(preset)}
          />
        ))}
      </ChipGroup>
      <ActionButton icon={SendIcon} label="Ask" onPress={submitQuestion} />
    </>
  );
}
