import { LegalScreen } from "@/components/legal/LegalScreen";
import sections from "@/components/legal/privacy.json";

export default function PrivacyRoute() {
  return <LegalScreen title="Privacy" sections={sections} />;
}
