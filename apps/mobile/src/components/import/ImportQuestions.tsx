import { answerQuestion } from "@valinch/spreadsheet/choices";
import { formatCount } from "@valinch/text/format-count";
import { View } from "react-native";
import { AppText } from "../AppText";
import { StatusChips } from "../entry/StatusChips";
import { MenuRow } from "../MenuRow";
import { Panel, PanelList } from "../Panel";
import { SelectableRow } from "./SelectableRow";
import type { ChoicesProps } from "./use-reading";

export function ImportQuestions({
  reading,
  choices,
  onChange,
  defaultStatusCount,
}: ChoicesProps & { defaultStatusCount: number }) {
  return (
    <>
      {reading.questions.map(
        ({ id, sheetName, prompt, example, options, answer }) => (
          <PanelList key={id}>
            <MenuRow
              title={prompt}
              description={`For example “${example}”${sheetName === null ? "" : ` in ${sheetName}`}`}
            />
            <View role="radiogroup" aria-label={prompt}>
              {options.map(({ value, label, description }) => (
                <SelectableRow
                  key={value}
                  role="radio"
                  title={label}
                  description={description}
                  isSelected={value === answer}
                  onPress={() => onChange(answerQuestion(choices, id, value))}
                />
              ))}
            </View>
          </PanelList>
        ),
      )}
      {defaultStatusCount > 0 && (
        <Panel>
          <AppText variant="bodyMedium">{`Status for the ${formatCount(defaultStatusCount, "bottle")} without one`}</AppText>
          <StatusChips
            value={choices.defaultStatus ?? "owned"}
            onChange={(defaultStatus) =>
              onChange({ ...choices, defaultStatus })
            }
          />
        </Panel>
      )}
    </>
  );
}
