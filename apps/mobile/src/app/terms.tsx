import { LegalScreen } from "@/components/legal/LegalScreen";
import sections from "@/components/legal/terms.json";

export default function TermsRoute() {
  return <LegalScreen title="Terms" sections={sections} />;
}
