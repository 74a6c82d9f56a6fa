import type { FlavourProfile } from "@valinch/catalogue/flavour-families";
import type { Tasting } from "@valinch/collection/tasting";
import { getOwnProfile } from "@valinch/insights/entry-profile";
import { Panel } from "../Panel";
import { SectionHeading } from "../SectionHeading";
import { ProfileBars, type ProfileColumn } from "./ProfileBars";

export function EntryProfilePanel({
  tastings,
  guideProfile,
}: {
  tastings: readonly Tasting[];
  guideProfile?: FlavourProfile;
}) {
  const ownProfile = getOwnProfile(tastings);
  const columns: ProfileColumn[] = [];
  if (ownProfile) columns.push({ title: "Your notes", profile: ownProfile });
  if (guideProfile) columns.push({ title: "The guide", profile: guideProfile });
  if (columns.length === 0) return null;

  return (
    <>
      <SectionHeading title="Flavour profile" />
      <Panel>
        <ProfileBars columns={columns} hasTitles />
      </Panel>
    </>
  );
}
