import { router } from "expo-router";
import { ActionButton } from "./ActionButton";
import { MessageView } from "./MessageView";
import { NavigationBar } from "./NavigationBar";
import { Screen } from "./Screen";
import { ScrollBody } from "./ScrollBody";

/** `dismissTo` cannot leave the current tab, and a link opens in whichever tab is selected. */
function returnToShelf(): void {
  if (router.canDismiss()) router.dismissAll();
  router.navigate("/");
}

export function NotFoundScreen({
  subject,
}: {
  subject: "Bottle" | "Tasting" | "Page";
}) {
  return (
    <Screen>
      <NavigationBar />
      <ScrollBody>
        <MessageView
          title={`${subject} not found`}
          message="It may have been deleted, or the link may be wrong."
        >
          <ActionButton label="Back to the shelf" onPress={returnToShelf} />
        </MessageView>
      </ScrollBody>
    </Screen>
  );
}
