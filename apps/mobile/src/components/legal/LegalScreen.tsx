import { AppText } from "../AppText";
import { NavigationBar } from "../NavigationBar";
import { Panel } from "../Panel";
import { Screen } from "../Screen";
import { ScrollBody } from "../ScrollBody";

/** `sections` maps a heading to its paragraph. */
export function LegalScreen({
  title,
  sections,
}: {
  title: string;
  sections: Record<string, string>;
}) {
  return (
    <Screen>
      <NavigationBar isModal title={title} />
      <ScrollBody isFocusable>
        {Object.entries(sections).map(([heading, paragraph]) => (
          <Panel key={heading} title={heading}>
            <AppText selectable tone="muted">
              {paragraph}
            </AppText>
          </Panel>
        ))}
      </ScrollBody>
    </Screen>
  );
}
