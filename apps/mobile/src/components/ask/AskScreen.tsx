import {
  deleteAsk,
  restoreAsk,
  sortAsksNewestFirst,
} from "@valinch/collection/ask-operations";
import type { GuideAsk } from "@valinch/collection/guide-ask";
import { useEffect, useRef } from "react";
import { useWindowDimensions, View } from "react-native";
import type { KeyboardAwareScrollViewRef } from "react-native-keyboard-controller";
import { useAsk } from "@/hooks/use-ask";
import { useCollection } from "@/hooks/use-collection";
import { useOperation } from "@/hooks/use-operation";
import { usePagedItems } from "@/hooks/use-paged-items";
import { showSuccess } from "@/lib/feedback";
import { ShieldCheckIcon, WifiOffIcon } from "@/lib/icons";
import { ActionButton } from "../ActionButton";
import { KeyboardScrollBody } from "../form/KeyboardScrollBody";
import { NavigationBar } from "../NavigationBar";
import { Notice } from "../Notice";
import { Screen } from "../Screen";
import { SectionHeading } from "../SectionHeading";
import { UsageCounter } from "../UsageCounter";
import { AskCard } from "./AskCard";
import { AskForm } from "./AskForm";

const INITIAL_ASK_COUNT = 10;
/** The bars, plus the first lines of the newest answer. */
const RESERVED_HEIGHT = 400;

export function AskScreen({ whiskyName }: { whiskyName?: string }) {
  const { isOffline, sendQuestion } = useAsk();
  const runOperation = useOperation();
  const asks = sortAsksNewestFirst(useCollection((state) => state.asks));
  const { visibleItems, hiddenCount, showMore } = usePagedItems(
    asks,
    INITIAL_ASK_COUNT,
  );

  const { height } = useWindowDimensions();
  const scrollRef = useRef<KeyboardAwareScrollViewRef>(null);
  const formEndRef = useRef(0);

  const hasNewResult = isOffline || asks[0]?.state === "pending";

  // On a small phone the result appears below the fold.
  useEffect(() => {
    if (hasNewResult)
      scrollRef.current?.scrollTo({
        y: Math.max(0, formEndRef.current + RESERVED_HEIGHT - height),
      });
  }, [hasNewResult, height]);

  async function deleteFromHistory(ask: GuideAsk): Promise<void> {
    const result = await runOperation(deleteAsk(ask.id));
    if (result.ok)
      showSuccess("Question deleted", {
        label: "Undo",
        onPress: () => runOperation(restoreAsk(ask)),
      });
  }

  return (
    <Screen>
      <NavigationBar
        title="Ask the guide"
        trailing={<UsageCounter limit="asks" />}
      />
      <KeyboardScrollBody ref={scrollRef}>
        <Notice
          icon={ShieldCheckIcon}
          text="Only the whisky name and your question are sent, with a random ID and whether you have Pro, to count questions. Your shelf and notes stay here."
        />
        <AskForm fixedWhiskyName={whiskyName} onSubmit={sendQuestion} />
        <View
          onLayout={(event) =>
            (formEndRef.current = event.nativeEvent.layout.y)
          }
        />
        {isOffline && (
          <Notice
            isError
            icon={WifiOffIcon}
            text="You're offline. Guide questions need a connection."
          />
        )}
        <SectionHeading
          title="Your questions"
          description={
            asks.length === 0
              ? "Answers are kept here, so you can reread them offline."
              : undefined
          }
        />
        {visibleItems.map((ask) => (
          <AskCard
            key={ask.id}
            ask={ask}
            onRetry={() => sendQuestion(ask)}
            onDelete={() => deleteFromHistory(ask)}
          />
        ))}
        {hiddenCount > 0 && (
          <ActionButton
            variant="text"
            label="Show earlier questions"
            onPress={showMore}
          />
        )}
      </KeyboardScrollBody>
    </Screen>
  );
}
