import { ActionButton } from "./ActionButton";
import { MessageView } from "./MessageView";

export function NoMatchView({
  subject,
  onReset,
}: {
  subject: "bottles" | "tastings";
  onReset: () => void;
}) {
  return (
    <MessageView
      title={`No ${subject} match`}
      message="Check the spelling, or widen your search."
    >
      <ActionButton
        variant="tonal"
        label={`Show all ${subject}`}
        onPress={onReset}
      />
    </MessageView>
  );
}
