import { listRecommendations } from "@valinch/insights/recommendations";
import { StyleSheet, View } from "react-native";
import { useAddFromCatalogue } from "@/hooks/use-add-from-catalogue";
import { useDeferredCollection } from "@/hooks/use-collection";
import { BookmarkPlusIcon } from "@/lib/icons";
import { openGuideBottle } from "@/lib/navigation";
import { SPACE } from "@/lib/theme/tokens";
import { CatalogueRow } from "../guide/CatalogueRow";
import { IconAction } from "../IconAction";
import { PanelList } from "../Panel";
import { SectionHeading } from "../SectionHeading";

const RECOMMENDATION_COUNT = 3;

export function RecommendationsSection() {
  const { entries, tastings } = useDeferredCollection();
  const addFromCatalogue = useAddFromCatalogue();
  const recommendations = listRecommendations(
    entries,
    tastings,
    RECOMMENDATION_COUNT,
  );
  if (recommendations.length === 0) return null;

  return (
    <>
      <SectionHeading title="You may like" />
      <PanelList>
        {recommendations.map(({ bottle, reason }) => (
          <View key={bottle.id} style={styles.row}>
            <View style={styles.link}>
              <CatalogueRow
                bottle={bottle}
                description={reason}
                trailing={null}
                onPress={() => openGuideBottle(bottle.id)}
              />
            </View>
            <IconAction
              variant="filled"
              icon={BookmarkPlusIcon}
              label={`Add ${bottle.shortName} to wishlist`}
              onPress={() => addFromCatalogue(bottle, "wishlist")}
            />
          </View>
        ))}
      </PanelList>
    </>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: "row", alignItems: "center", paddingRight: SPACE.md },
  link: { flex: 1 },
});
