import { getAverageRating } from "@valinch/collection/ratings";
import { countByStatus } from "@valinch/collection/shelf-query";
import { listSpending } from "@valinch/insights/spending";
import { formatCount, formatInteger } from "@valinch/text/format-count";
import { StyleSheet, View } from "react-native";
import { useFocusedCollection } from "@/hooks/use-collection";
import { formatMoney } from "@/lib/format-money";
import { openRecords, type RecordSelection } from "@/lib/record-selection";
import { RADIUS, SPACE } from "@/lib/theme/tokens";
import { AppText } from "../AppText";
import { Panel } from "../Panel";
import { Touchable } from "../Touchable";

interface FigureTileProps {
  label: string;
  figure: string;
  caption: string;
  selection: RecordSelection;
}

const LARGE_FIGURE_MAX_LENGTH = 6;
const HALF_TILE_MAX_LENGTH = 8;

function FigureTile({ label, figure, caption, selection }: FigureTileProps) {
  return (
    <Touchable
      onPress={() => openRecords(selection)}
      style={[
        styles.tile,
        figure.length > HALF_TILE_MAX_LENGTH && styles.wideTile,
      ]}
    >
      <Panel style={styles.panel}>
        <AppText variant="overline" tone="muted">
          {label}
        </AppText>
        <AppText
          variant={figure.length > LARGE_FIGURE_MAX_LENGTH ? "figure" : "title"}
        >
          {figure}
        </AppText>
        <AppText variant="secondary" tone="muted">
          {caption}
        </AppText>
      </Panel>
    </Touchable>
  );
}

export function FigureTiles() {
  const { entries, tastings } = useFocusedCollection();
  const { open, owned } = countByStatus(entries);
  const shelfSpending = listSpending(entries).filter(
    ({ onShelf }) => onShelf.entryIds.length > 0,
  );
  const averageRating = getAverageRating(tastings);
  return (
    <View style={styles.grid}>
      <FigureTile
        label="On the shelf"
        figure={formatInteger(open + owned)}
        caption={`${formatInteger(open)} open, ${formatInteger(owned)} sealed`}
        selection={{ figure: "on-shelf" }}
      />
      {shelfSpending.map(({ currency, onShelf }) => (
        <FigureTile
          key={currency}
          label={
            onShelf.entryIds.length === open + owned
              ? "Paid for them"
              : `Shelf cost, ${currency}`
          }
          figure={formatMoney(Math.round(onShelf.amount), currency)}
          caption={
            onShelf.entryIds.length === open + owned
              ? `${formatMoney(Math.round(onShelf.averagePrice ?? 0), currency)} a bottle`
              : `for ${formatCount(onShelf.entryIds.length, "bottle")}`
          }
          selection={{ figure: "spending", value: "onShelf", currency }}
        />
      ))}
      {/* Shown only where it completes a row of two. */}
      {averageRating !== null && shelfSpending.length % 2 === 0 && (
        <FigureTile
          label="Average rating"
          figure={String(averageRating)}
          caption="out of 100"
          selection={{ figure: "tastings" }}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  grid: { flexDirection: "row", flexWrap: "wrap", margin: -SPACE.md / 2 },
  tile: {
    flexGrow: 1,
    flexBasis: "50%",
    padding: SPACE.md / 2,
    borderRadius: RADIUS.card,
  },
  wideTile: { flexBasis: "100%" },
  panel: { flexGrow: 1, gap: 2 },
});
