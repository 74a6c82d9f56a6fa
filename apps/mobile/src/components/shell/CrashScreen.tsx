import { router, type ErrorBoundaryProps } from "expo-router";
import { useDataExport } from "@/hooks/use-data-export";
import { ActionButton } from "../ActionButton";
import { BottleGraphic } from "../bottle/BottleGraphic";
import { MessageView } from "../MessageView";
import { Screen } from "../Screen";
import { ScrollBody } from "../ScrollBody";

export function CrashScreen({ retry }: ErrorBoundaryProps) {
  const { exportBackup } = useDataExport();

  async function returnToShelf(): Promise<void> {
    router.replace("/");
    await retry();
  }

  return (
    <Screen>
      <ScrollBody isCentered>
        <MessageView
          title="Something went wrong"
          message="This screen could not be shown. Everything you saved is still on this device."
          illustration={<BottleGraphic status="finished" height={104} />}
        >
          <ActionButton label="Try again" onPress={retry} />
          <ActionButton
            variant="tonal"
            label="Back to the shelf"
            onPress={returnToShelf}
          />
          <ActionButton
            variant="text"
            label="Export data"
            onPress={exportBackup}
          />
        </MessageView>
      </ScrollBody>
    </Screen>
  );
}
