import type { CatalogueBottle } from "@valinch/catalogue/bottle-schema";
import { REGION_STYLES, type Region } from "@valinch/catalogue/regions";
import { useGuide } from "@/hooks/use-guide";
import { formatAbv, formatStatedAge, joinFacts } from "@/lib/format-entry";
import { QuestionIcon } from "@/lib/icons";
import { openAsk, openGuideBottle } from "@/lib/navigation";
import { MenuRow } from "../MenuRow";
import { NoMatchView } from "../NoMatchView";
import { PanelList, PanelSegment } from "../Panel";
import { Screen } from "../Screen";
import { SearchField } from "../SearchField";
import { SectionHeading } from "../SectionHeading";
import { SectionedList } from "../SectionedList";
import { TitleBar } from "../TitleBar";
import { CatalogueRow } from "./CatalogueRow";
import { ShelfMark } from "./ShelfMark";

export function GuideScreen() {
  const { items, entriesByBottle, query, setQuery } = useGuide();
  return (
    <Screen>
      <TitleBar title="Guide">
        <SearchField
          label="Search names or flavours"
          value={query}
          onChange={setQuery}
        />
      </TitleBar>
      <SectionedList<Region, CatalogueBottle>
        items={items}
        filterKey={query}
        header={
          <PanelList>
            <MenuRow
              icon={QuestionIcon}
              title="Ask the guide"
              description="How any whisky tastes, or what could replace it"
              onPress={openAsk}
            />
          </PanelList>
        }
        emptyView={
          <NoMatchView subject="bottles" onReset={() => setQuery("")} />
        }
        renderHeading={(region) => (
          <SectionHeading
            isInList
            title={region}
            description={REGION_STYLES[region]}
          />
        )}
        renderRow={(bottle, position) => (
          <PanelSegment {...position}>
            <CatalogueRow
              bottle={bottle}
              description={joinFacts([
                formatStatedAge(bottle.ageYears),
                formatAbv(bottle.abv),
              ])}
              onPress={() => openGuideBottle(bottle.id)}
            >
              <ShelfMark copies={entriesByBottle.get(bottle.id)} />
            </CatalogueRow>
          </PanelSegment>
        )}
      />
    </Screen>
  );
}
