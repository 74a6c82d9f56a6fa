import type { LoadFailure } from "@valinch/storage/paged-storage";
import { formatCount } from "@valinch/text/format-count";
import { useRuntime } from "@/contexts/runtime-context";
import { useDataExport } from "@/hooks/use-data-export";
import { showError } from "@/lib/feedback";
import { ActionButton } from "../ActionButton";
import { BottleGraphic } from "../bottle/BottleGraphic";
import { MessageView } from "../MessageView";
import { ScreenFrame } from "../ScreenFrame";
import { ScrollBody } from "../ScrollBody";

function describeFailure(failure: LoadFailure): {
  title: string;
  message: string;
} {
  switch (failure.code) {
    case "newer-version":
      return {
        title: "Update Valinch to open your shelf",
        message:
          "Your records were saved by a newer version of the app. They are untouched, and will open once you update.",
      };
    case "unreadable":
      return {
        title: "Your records could not be read",
        message:
          "Nothing has been changed. Try again, and if that does not help, restart this device.",
      };
    case "damaged":
      return {
        title: "Some records could not be read",
        message: `Nothing has been changed. You can try again, or continue with the ${formatCount(failure.readableEntryCount, "bottle")} and ${formatCount(failure.readableTastingCount, "tasting")} that can be read. The rest stays on this device.`,
      };
  }
}

export function RecoveryScreen({ failure }: { failure: LoadFailure }) {
  const { collection } = useRuntime();
  const { exportRawData } = useDataExport();

  async function retryLoad(): Promise<void> {
    await collection.load();
    if (collection.loadStatus.getState().code !== "ready")
      showError("Your records still cannot be opened.");
  }

  function continueWithReadableRecords(): void {
    collection
      .repair()
      .catch(() =>
        showError(
          "That did not work. Free some space on this device and try again.",
        ),
      );
  }

  return (
    <ScreenFrame>
      <ScrollBody isCentered>
        <MessageView
          {...describeFailure(failure)}
          illustration={<BottleGraphic status="owned" height={104} />}
        >
          <ActionButton label="Retry" onPress={retryLoad} />
          {failure.code === "damaged" && (
            <ActionButton
              variant="tonal"
              label="Continue with what can be read"
              onPress={continueWithReadableRecords}
            />
          )}
          <ActionButton
            variant="text"
            label="Save the raw data"
            onPress={exportRawData}
          />
        </MessageView>
      </ScrollBody>
    </ScreenFrame>
  );
}
